import { IsId, IsMoney, IsQuantity, IsText } from '../models';
import type { Money } from '../numbers';

export class ChargeRequest {
  /** Of a charge that the contract already has. */
  @IsId({ optional: true })
  id?: string;

  @IsText({ max: 500, whenMissing: 'Say what this charge is for.' })
  description!: string;

  @IsQuantity({ whenMissing: 'Enter a quantity.' })
  qty!: number;

  @IsMoney({ whenMissing: 'Enter a price.' })
  unitPrice!: Money;
}
