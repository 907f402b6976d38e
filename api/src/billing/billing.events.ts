import type { Invoice, MailRequest } from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';

/** Published for an invoice that has just been sent. A listener refuses by throwing. */
export class InvoiceToMail {
  constructor(
    readonly actor: BusinessActor,
    readonly invoiceId: string,
    readonly request: MailRequest,
    readonly calledAt: string,
  ) {}
}

/** Published, with them locked, for the contracts' invoices that one action credited or moved to another state. */
export class BillsMoved {
  constructor(readonly bills: Pick<Invoice, 'id' | 'state'>[]) {}
}

/** Published before a contract's void invoice is reissued. A listener refuses by throwing. */
export class BillReissuing {
  constructor(
    readonly voidId: string,
    /** The invoice that already stands in its place. */
    readonly replacementId: string | undefined,
  ) {}
}

export class BillReissued {
  constructor(
    readonly voidId: string,
    readonly draftId: string,
  ) {}
}
