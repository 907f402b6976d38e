import type { InvoiceState } from '@rigyard/core';

/** Published, with the invoice locked, when a contract's invoice changes state or is credited. */
export class BillMoved {
  constructor(
    readonly invoiceId: string,
    readonly state: InvoiceState,
  ) {}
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
