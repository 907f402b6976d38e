import { IsId, IsText } from '../models';
import type { Machine } from './machine';

export class MachineHintsQuery {
  @IsText({ max: 120, optional: true })
  serial?: string;

  /** The machine being edited, which is no twin of itself. */
  @IsId({ optional: true })
  exceptId?: string;
}

/** What the Machine Form suggests and warns of. */
export interface MachineHints {
  /** Most used first. */
  makes: string[];
  typeNames: string[];
  locations: Pick<Machine, 'locationText' | 'pin'>[];
  sameSerial: Pick<Machine, 'id' | 'name'>[];
}
