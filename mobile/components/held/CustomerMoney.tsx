import type { ReactElement } from 'react';
import { ReceiptRows } from '@/components/receipts/ReceiptRows';
import { YardButton, YardCard, YardSection } from '@/components/ui';
import { useHeld } from '@/hooks/held';
import { useReceipts } from '@/hooks/receipts';
import { useBusiness } from '@/hooks/use-session';
import { router } from '@/lib/navigation';
import { HeldParts } from './HeldParts';

/** On a customer's page. Until money has come in on account, it is one button. */
export function CustomerMoney({ customerId }: { customerId: string }): ReactElement {
  const held = useHeld(customerId).data;
  const receipts = useReceipts(customerId);
  return (
    <>
      {useBusiness().can('money.manage') && (
        <YardButton
          variant="outline"
          icon="cash-outline"
          label="Receive money"
          onPress={() => router.push(`/receipts/new?customerId=${customerId}`)}
        />
      )}
      {held && held.chains.length > 0 && (
        <YardSection
          title="Money held"
          action={{ label: 'History', onPress: () => router.push(`/held/${customerId}`) }}
        >
          <YardCard>
            <HeldParts held={held} />
          </YardCard>
        </YardSection>
      )}
      {receipts.items.length > 0 && (
        <YardSection title="Receipts">
          <YardCard className="gap-1">
            <ReceiptRows list={receipts} />
          </YardCard>
        </YardSection>
      )}
    </>
  );
}
