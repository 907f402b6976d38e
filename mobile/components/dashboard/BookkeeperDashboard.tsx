import type { ReactElement } from 'react';
import { HeldTile } from '@/components/held/HeldSummaries';
import { YardColumns, YardQuery, YardRow } from '@/components/ui';
import { useDashboard } from '@/hooks/dashboard';
import { openSection, router } from '@/lib/navigation';
import { Revenue, Transactions } from './OfficeDashboard';
import { Bills, RentalsToRate } from './RenterLists';
import { OverdueInvoicesTile } from './Tiles';

export function BookkeeperDashboard({ businessId }: { businessId: string }): ReactElement {
  return (
    <YardQuery query={useDashboard(businessId)}>
      {(figures) => (
        <YardColumns
          main={
            <>
              <Revenue {...figures} />
              <HeldTile businessId={businessId} />
              <OverdueInvoicesTile count={figures.overdueInvoices} />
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
