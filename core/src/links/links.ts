import type { Invoice } from '../billing/invoices';
import type { Statement } from '../billing/reports';
import type { HistoryEntry } from '../billing/seal';
import type { Day } from '../common/days';
import { IsDay, IsFlag } from '../models';
import type { Money } from '../numbers/money';

/** Only a hash of it is kept, so it cannot be asked for again. */
export interface SharedLink {
  /** The page for a person. */
  url: string;
  token: string;
  /** `url` as a QR code in SVG, when that was asked for. */
  qr?: string;
}

export class LinkRequest {
  @IsFlag({ optional: true })
  qr?: boolean;
}

export interface SharedInvoice {
  invoice: Invoice;
  /** Whole, oldest first. */
  history: HistoryEntry[];
  /** The contract that it bills. */
  hire: { number: string; depositHeld: Money; canBeRated: boolean } | null;
}

export interface UnpaidInvoice {
  id: string;
  number: string;
  dueDate: Day;
  balance: Money;
}

export interface SharedStatement {
  /** A long one has its newest rows only. Ask again with the day before its `from` for earlier ones. */
  statement: Statement;
  /** As of now, earliest due first. */
  unpaid: UnpaidInvoice[];
}

export type Shared = SharedInvoice | SharedStatement;

export class SharedQuery {
  /** A statement's last day. */
  @IsDay({ optional: true })
  to?: Day;
}
