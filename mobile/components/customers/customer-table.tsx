import { countOf, formatMoney, joined, type Customer, type CustomerSort } from '@rigyard/core';
import { YardChip, type Table } from '@/components/ui';
import { describeCustomer } from './customer-words';

export const customerTable = (currency: string): Table<Customer, CustomerSort> => ({
  label: 'Customers',
  hrefOf: ({ id }) => `/customers/${id}`,
  columns: [
    {
      title: 'Customer',
      place: 'title',
      sort: 'name',
      share: 2,
      text: ({ name }) => name,
      under: ({ address }) => address.replaceAll('\n', ', '),
    },
    {
      title: 'Contact',
      place: 'detail',
      share: 2,
      text: ({ contactName, phone }) => joined(contactName, phone),
      under: ({ email }) => email,
      inRow: (customer) =>
        describeCustomer({ ...customer, archived: false }) ||
        countOf(customer.invoiceCount, 'invoice'),
    },
    {
      title: 'Status',
      place: 'status',
      chips: ({ overdue, credit, archived }) => (
        <>
          {overdue > 0 && <YardChip tone="red" label="Overdue" />}
          {credit > 0 && <YardChip tone="green" label="Has credit" />}
          {archived && <YardChip tone="grey" label="Archived" />}
        </>
      ),
    },
    {
      title: 'Balance',
      place: 'figure',
      sort: 'balance',
      share: 1.2,
      text: ({ balance }) => formatMoney(balance, currency),
      color: ({ balance }) => (balance === 0 ? 'faint' : undefined),
      under: ({ overdue, balance }) =>
        overdue > 0 && overdue < balance && `${formatMoney(overdue, currency)} overdue`,
    },
  ],
});
