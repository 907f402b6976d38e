import { formatMoney, joined, totalHeld, type HeldMoney, type HeldTotals } from '@rigyard/core';
import type { ReactElement } from 'react';
import { AmountRow } from '@/components/receipts/AmountRow';
import { YardCard, YardSection, YardTile } from '@/components/ui';
import { useHeldList, useHeldTotals } from '@/hooks/held';
import { router } from '@/lib/navigation';

/** "$500.00 in deposits · $5.95 credit". */
const describeHeld = ({ deposits, credit, currency }: HeldTotals): string =>
  joined(
    deposits > 0 && `${formatMoney(deposits, currency)} in deposits`,
    credit > 0 && `${formatMoney(credit, currency)} credit`,
  );

/** `name` is the other side's. */
export function HolderCard({ name, held }: { name: string; held: HeldMoney }): ReactElement {
  const total = totalHeld(held);
  return (
    <YardCard className="p-4">
      <AmountRow
        title={name}
        subtitle={describeHeld({ ...held, deposits: total - held.credit })}
        amount={total}
        currency={held.currency}
        href={`/held/${held.customerId}`}
      />
    </YardCard>
  );
}

/** For the Dashboard, while the business holds anything. */
export function HeldTile({ businessId }: { businessId: string }): ReactElement | null {
  const totals = useHeldTotals(businessId).data;
  if (!totals || totals.credit + totals.deposits === 0) return null;
  return (
    <YardTile
      label="Held for customers"
      value={formatMoney(totals.credit + totals.deposits, totals.currency)}
      caption={describeHeld(totals)}
      onPress={() => router.push('/held')}
    />
  );
}

/** For the Dashboard, while any business holds this person's money. */
export function HeldForMe(): ReactElement | null {
  const holders = useHeldList(null).items.filter((held) => totalHeld(held) > 0);
  if (holders.length === 0) return null;
  return (
    <YardSection title="Held for you">
      {holders.map((held) => (
        <HolderCard key={held.customerId} name={held.businessName} held={held} />
      ))}
    </YardSection>
  );
}
