import {
  formatDay,
  formatMoney,
  isOpenInvoice,
  type InvoiceSort,
  type InvoiceSummary,
} from '@rigyard/core';
import type { Table } from '@/components/ui';
import type { MoneySide } from '@/hooks/invoices';
import { InvoiceChips } from './InvoiceChips';

const tableFor = (side: MoneySide): Table<InvoiceSummary, InvoiceSort> => ({
  label: 'Invoices',
  hrefOf: ({ id }) => `/invoices/${id}`,
  columns: [
    {
      title: side === 'mine' ? 'From' : 'Customer',
      place: 'title',
      sort: 'name',
      share: 1.7,
      text: ({ businessName, customerName }) =>
        side === 'mine' ? businessName : customerName || 'No customer yet',
    },
    {
      title: 'Number',
      place: 'detail',
      sort: 'newest',
      share: 1.1,
      text: ({ number }) => number,
      under: ({ issuedOn }) => issuedOn && formatDay(issuedOn),
    },
    {
      title: 'Due',
      place: 'detail',
      sort: 'due',
      optional: true,
      share: 1.1,
      text: ({ dueDate }) => dueDate && formatDay(dueDate),
      inRow: ({ state, dueDate, issuedOn }) =>
        isOpenInvoice(state)
          ? dueDate && `Due ${formatDay(dueDate)}`
          : issuedOn && `Issued ${formatDay(issuedOn)}`,
    },
    {
      title: 'State',
      place: 'status',
      sort: 'state',
      share: 1.7,
      chips: (invoice) => <InvoiceChips invoice={invoice} side={side} />,
      under: ({ depositToSettle, currency }) =>
        depositToSettle > 0 && `${formatMoney(depositToSettle, currency)}, before tax`,
    },
    {
      title: 'Total',
      sort: 'total',
      numeric: true,
      share: 0.9,
      text: ({ total, currency }) => formatMoney(total, currency),
    },
    {
      title: 'Balance',
      place: 'figure',
      share: 0.9,
      text: ({ state, balance, currency }) =>
        isOpenInvoice(state) && formatMoney(balance, currency),
      // A row has room for one figure: the balance while something is owed, and otherwise the total.
      inRow: ({ state, balance, total, currency }) =>
        isOpenInvoice(state) && balance !== total
          ? `${formatMoney(balance, currency)} left`
          : formatMoney(total, currency),
      color: ({ state }) => (state === 'void' ? 'faint' : undefined),
    },
  ],
});

export const INVOICE_TABLES = { business: tableFor('business'), mine: tableFor('mine') };

/** For a list of deposits. A usual row has no room for their amount. */
export const DEPOSIT_ROWS: Table<InvoiceSummary, InvoiceSort> = {
  ...INVOICE_TABLES.business,
  columns: [
    { title: 'Customer', place: 'title', text: ({ customerName }) => customerName },
    { title: 'Number', place: 'figure', numeric: false, text: ({ number }) => number },
    {
      title: 'Deposit',
      place: 'detail',
      text: ({ depositToSettle, currency }) =>
        `Deposit ${formatMoney(depositToSettle, currency)}, before tax`,
    },
    {
      title: 'State',
      place: 'status',
      chips: (invoice) => (
        <InvoiceChips invoice={{ ...invoice, depositToSettle: 0 }} side="business" />
      ),
    },
  ],
};
