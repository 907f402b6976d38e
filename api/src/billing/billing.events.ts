import type { InvoiceSourceType } from '@rigyard/core';

/** Published, with the invoice locked, each time a rental's or work order's invoice reaches paid. */
export class InvoicePaid {
  constructor(
    readonly invoiceId: string,
    readonly businessId: string,
    readonly sourceType: InvoiceSourceType,
    readonly sourceId: string,
    readonly actorUserId: string | null,
  ) {}
}
