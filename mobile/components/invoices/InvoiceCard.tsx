import type { InvoiceSummary } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardTableRow } from '@/components/ui';
import type { MoneySide } from '@/hooks/invoices';
import { INVOICE_TABLES } from './invoice-table';

interface Props {
  invoice: InvoiceSummary;
  side?: MoneySide;
}

export function InvoiceCard({ invoice, side = 'business' }: Props): ReactElement {
  return <YardTableRow table={INVOICE_TABLES[side]} item={invoice} />;
}
