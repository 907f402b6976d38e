import type { Invoice } from '@rigyard/core';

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
