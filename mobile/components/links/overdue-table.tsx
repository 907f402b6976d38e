import {
  countOf,
  dayIn,
  formatDay,
  formatMoney,
  type Business,
  type OverdueCustomer,
} from '@rigyard/core';
import { MailChip } from '@/components/notifications/MailStatus';
import { YardChip, type Table } from '@/components/ui';

export function overdueTable({
  currency,
  timeZone,
}: Pick<Business, 'currency' | 'timeZone'>): Table<OverdueCustomer> {
  const remindedOn = ({ lastReminder }: OverdueCustomer): string | null =>
    lastReminder && formatDay(dayIn(timeZone, lastReminder.createdAt));
  return {
    label: 'Overdue customers',
    hrefOf: ({ id }) => `/customers/${id}`,
    columns: [
      {
        title: 'Customer',
        place: 'title',
        share: 2,
        text: ({ name }) => name,
        under: ({ email }) => email,
      },
      {
        title: 'Due since',
        place: 'detail',
        text: ({ dueSince }) => formatDay(dueSince),
        inRow: ({ dueSince }) => `Due ${formatDay(dueSince)}`,
        under: ({ invoiceCount }) => countOf(invoiceCount, 'invoice'),
      },
      {
        title: 'Last reminded',
        place: 'detail',
        text: (customer) => remindedOn(customer) ?? 'Never',
        inRow: (customer) =>
          customer.lastReminder ? `Reminded ${remindedOn(customer)}` : 'Never reminded',
      },
      {
        title: 'Status',
        place: 'status',
        chips: ({ email, credit, lastReminder }) => (
          <>
            {!email && <YardChip tone="amber" label="No email" />}
            {credit > 0 && <YardChip tone="green" label="Has credit" />}
            {lastReminder?.status === 'failed' && <MailChip mail={lastReminder} />}
          </>
        ),
      },
      { title: 'Overdue', place: 'figure', text: ({ overdue }) => formatMoney(overdue, currency) },
    ],
  };
}
