import type { ReactElement } from 'react';
import { HeldTile } from '@/components/held/HeldSummaries';
import { YardColumns, YardQuery, YardRow, YardTile } from '@/components/ui';
import { useDashboard } from '@/hooks/dashboard';
import { openSection, router } from '@/lib/navigation';
import { Revenue, Transactions } from './OfficeDashboard';
import { Bills, RentalsToRate } from './RenterLists';

export function BookkeeperDashboard({ businessId }: { businessId: string }): ReactElement {
  return (
    <YardQuery query={useDashboard(businessId)}>
      {(figures) => (
        <YardColumns
          main={
            <>
              <Revenue {...figures} />
              <HeldTile businessId={businessId} />
              <YardTile
                label="Overdue invoices"
                value={figures.overdueInvoices}
                tone={figures.overdueInvoices > 0 ? 'red' : undefined}
                onPress={() => openSection('/invoices?state=overdue')}
              />
              <YardRow
                icon="book-outline"
                title="Month end"
                subtitle="Ageing, cash book, tax and exports"
                onPress={() => openSection('/payments?view=month')}
              />
              <YardRow
                icon="construct-outline"
                title="Fleet report"
                subtitle="What each machine earned and cost"
                onPress={() => router.push('/machines/report')}
              />
            </>
          }
          side={
            <>
              <Bills />
              <RentalsToRate />
              <Transactions {...figures} />
            </>
          }
        />
      )}
    </YardQuery>
  );
}
