import { IsMoney, IsOneOf, IsText, PartialOf } from '../models';
import type { Money } from '../numbers/money';

export const SAVED_CHARGE_KIND_LABELS = { charge: 'Charge', labour: 'Labour', part: 'Part' };
export type SavedChargeKind = keyof typeof SAVED_CHARGE_KIND_LABELS;

export const MOST_SAVED_CHARGES = 100;

/** A line that the business often adds. Picking it copies it, so a new price changes nothing made before. */
export interface SavedCharge {
  id: string;
  kind: SavedChargeKind;
  description: string;
  unitPrice: Money;
}

export class CreateSavedChargeRequest {
  @IsOneOf(Object.keys(SAVED_CHARGE_KIND_LABELS), { optional: true })
  kind?: SavedChargeKind;

  @IsText({ max: 200, whenMissing: 'Say what this charge is for.' })
  description!: string;

  @IsMoney({ whenMissing: 'Enter a price.' })
  unitPrice!: Money;
}

export class UpdateSavedChargeRequest extends PartialOf(CreateSavedChargeRequest) {}
