import type { Day } from '../common/days';
import { IsDay, IsFlag, IsId, IsListOf, IsMoney, PartialOf } from '../models';
import type { Money } from '../numbers/money';
import { IsContactEmail } from '../people/fields';
import { SettleHeldRequest } from './held';
import { UpdateInvoiceRequest } from './invoices';
import { RecordPaymentRequest } from './payments';
import { MOST_OPEN_INVOICES, type Allocation } from './receipts';

// Forms that hold more, or other, than the request that they send.

export class SendInvoiceForm extends UpdateInvoiceRequest {
  @IsDay({ optional: true })
  issuedOn?: Day;

  @IsFlag({ optional: true })
  mail?: boolean;

  @IsContactEmail()
  mailTo?: string;
}

/** An invoice's share of a sum, which may be left empty. */
export class ShareForm {
  @IsId()
  invoiceId!: string;

  @IsMoney({ optional: true })
  amount?: Money;
}

const IsShares = (): PropertyDecorator =>
  IsListOf(ShareForm, { optional: true, max: MOST_OPEN_INVOICES, noun: 'invoice' });

export const allocationsIn = (shares: readonly ShareForm[]): Allocation[] =>
  shares.flatMap(({ invoiceId, amount }) =>
    typeof amount === 'number' && amount > 0 ? { invoiceId, amount } : [],
  );

export class ReceiptForm extends RecordPaymentRequest {
  @IsId({ whenMissing: 'Choose who paid.' })
  customerId!: string;

  /** Present once they are adjusted by hand. */
  @IsShares()
  shares?: ShareForm[];
}

export class SettleHeldForm extends PartialOf(SettleHeldRequest, ['allocations', 'contractId']) {
  /** Present once they are adjusted by hand. */
  @IsShares()
  shares?: ShareForm[];
}
