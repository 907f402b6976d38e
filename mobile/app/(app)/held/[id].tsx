import { formatMoney, totalHeld } from '@rigyard/core';
import type { ReactElement } from 'react';
import { HeldHistory } from '@/components/held/HeldHistory';
import { HeldParts } from '@/components/held/HeldParts';
import { HistoryVerified, HistoryWarning } from '@/components/invoices/HistoryVerdict';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { YardCard, YardFigure, YardScreen } from '@/components/ui';
import { useHeldHistory } from '@/hooks/held';
import { useBusiness } from '@/hooks/use-session';
import { useParams } from '@/lib/navigation';

/** What is held for one customer, alike for both sides. */
export default function HeldScreen(): ReactElement {
  const { id } = useParams<'/held/:id'>();
  const query = useHeldHistory(id);
  const isStaff = useBusiness().can('money.view');
  if (!query.data) return <PendingScreen title="Money held" back="/" query={query} />;
  const { held } = query.data;
  const verdict = { ...query.data, id, timeZone: held.timeZone };
  return (
    <YardScreen
      narrow
      back={isStaff ? `/customers/${id}` : '/'}
      eyebrow={isStaff ? 'Money held for' : 'Money held by'}
      title={isStaff ? held.customerName : held.businessName}
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
    >
      <HistoryWarning {...verdict} />
      <YardCard className="gap-4">
        <YardFigure label="Held now" value={formatMoney(totalHeld(held), held.currency)} />
        <HeldParts held={held} />
        <HistoryVerified {...verdict} />
      </YardCard>
      <HeldHistory {...query.data} />
    </YardScreen>
  );
}
