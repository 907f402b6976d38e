import { formatDay } from '@rigyard/core';
import type { ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import { AccountNamesSheet } from '@/components/books/AccountNamesSheet';
import { MONTH_END, withBooks, type BooksProps } from '@/components/books/withBooks';
import { XeroSheet } from '@/components/books/XeroSheet';
import { FilterRow } from '@/components/filters/Filter';
import { ExportButton } from '@/components/ledger/ExportButton';
import { PeriodFilter } from '@/components/ledger/Filters';
import { YardCard, YardRow, YardScreen } from '@/components/ui';
import { useMoneyFilters } from '@/hooks/use-money-filters';
import { useToday } from '@/hooks/use-session';
import { pastEndOf } from '@/lib/periods';

function AccountantScreen({ business: { id } }: BooksProps): ReactElement {
  const { period, change } = useMoneyFilters();
  const today = useToday();
  const on = pastEndOf(period, today) ?? today;
  const files = [
    {
      title: 'Journal',
      subtitle: 'Double entry, for any accounting program',
      records: 'journal',
      query: period,
    },
    {
      title: 'Cash book',
      subtitle: 'To check against the bank statement',
      records: 'cash-book',
      query: period,
    },
    {
      title: 'Customers’ balances',
      subtitle: `By age, on ${formatDay(on)}`,
      records: 'customer-balances',
      query: { on },
    },
    {
      title: 'Invoices',
      subtitle: 'One row each, as they stand today',
      records: 'invoices',
      query: period,
    },
  ] as const;
  return (
    <YardScreen narrow back={MONTH_END} eyebrow="Month end" title="For the accountant">
      <FilterRow>
        <PeriodFilter value={period} onChange={change} />
      </FilterRow>
      <YardCard>
        {files.map(({ title, subtitle, ...file }) => (
          <YardRow
            plain
            key={title}
            title={title}
            subtitle={subtitle}
            right={
              <ExportButton {...file} businessId={id} label={`Export ${title.toLowerCase()}`} />
            }
          />
        ))}
      </YardCard>
      <SheetButton small variant="outline" label="Invoices for Xero">
        {(close) => <XeroSheet businessId={id} period={period} onDone={close} />}
      </SheetButton>
      <SheetButton small variant="outline" label="Account names">
        {(close) => <AccountNamesSheet businessId={id} onDone={close} />}
      </SheetButton>
    </YardScreen>
  );
}

export default withBooks(AccountantScreen);
