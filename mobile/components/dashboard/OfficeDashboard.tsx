import { formatDay, formatMoney, monthEnd, monthStart, type Dashboard } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HeldForMe, HeldTile } from '@/components/held/HeldSummaries';
import { DEPOSIT_ROWS } from '@/components/invoices/invoice-table';
import { LedgerRow } from '@/components/ledger/LedgerRow';
import { RatingsTile } from '@/components/ratings/RatingsTile';
import { RentalRow } from '@/components/rentals/rental-table';
import {
  YardButton,
  YardCard,
  YardColumns,
  YardFigure,
  YardQuery,
  YardSection,
  YardText,
  YardTableRow,
} from '@/components/ui';
import { useDashboard } from '@/hooks/dashboard';
import { useInvoices } from '@/hooks/invoices';
import { useRentals } from '@/hooks/rentals';
import { openSection, router } from '@/lib/navigation';
import { Bills, RentalsToRate } from './RenterLists';
import { SHORT_LIST, ShortList } from './ShortList';
import { MachineTiles } from './Tiles';
import { TodaySection } from './TodaySection';

export function Revenue({ today, currency, collectedThisMonth }: Dashboard): ReactElement {
  const month = `from=${monthStart(today)}&to=${monthEnd(today)}` as const;
  return (
    <YardCard onPress={() => openSection(`/payments?${month}`)}>
      <YardFigure
        label="Collected this month"
        value={formatMoney(collectedThisMonth, currency)}
        caption={`${formatDay(today, 'MMMM YYYY')}, after refunds and reversals`}
      />
    </YardCard>
  );
}

function FirstMachine(): ReactElement {
  return (
    <YardCard>
      <YardText variant="heading">No machines yet</YardText>
      <YardText color="muted">Add one to track its maintenance and rent it out.</YardText>
      <YardButton label="Add your first machine" onPress={() => router.push('/machines/new')} />
      <YardButton
        variant="outline"
        label="Import a spreadsheet"
        onPress={() => router.push('/machines/import')}
      />
    </YardCard>
  );
}

export function Transactions({ recentTransactions }: Dashboard): ReactElement {
  const hasAny = recentTransactions.length > 0;
  return (
    <YardSection
      title="Newest transactions"
      action={hasAny && { label: 'See all', onPress: () => openSection('/payments') }}
    >
      {recentTransactions.map((entry) => (
        <LedgerRow key={entry.id} entry={entry} />
      ))}
      {!hasAny && (
        <YardCard>
          <YardText color="muted">Payments of your invoices show here.</YardText>
        </YardCard>
      )}
    </YardSection>
  );
}

/** For an owner or a manager. */
export function OfficeDashboard({ businessId }: { businessId: string }): ReactElement {
  const dashboard = useDashboard(businessId);
  const unbilled = useRentals('owner', { ...SHORT_LIST, view: 'unsent' });
  const deposits = useInvoices(businessId, { ...SHORT_LIST, depositToSettle: true });
  return (
    <YardQuery query={dashboard}>
      {(figures) => (
        <YardColumns
          main={
            <>
              <Revenue {...figures} />
              <HeldTile businessId={businessId} />
              {Object.values(figures.machines).every((count) => count === 0) && <FirstMachine />}
              <TodaySection businessId={businessId} figures={figures} />
              <YardSection title="Machines">
                <MachineTiles {...figures} />
              </YardSection>
            </>
          }
          side={
            <>
              <ShortList
                title="Returned, invoice not sent"
                list={unbilled}
                all="/rentals/incoming?view=unsent"
                renderItem={(rental) => <RentalRow rental={rental} />}
              />
              <ShortList
                title="Deposits to settle"
                list={deposits}
                all="/invoices?side=business&state=deposit"
                renderItem={(invoice) => <YardTableRow table={DEPOSIT_ROWS} item={invoice} />}
              />
              <Bills />
              <HeldForMe />
              <RentalsToRate />
              <Transactions {...figures} />
              <View>
                <RatingsTile />
              </View>
            </>
          }
        />
      )}
    </YardQuery>
  );
}
