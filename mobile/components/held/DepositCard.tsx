import { isRentalBooked, type Contract, type Receipt } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReceiptRows } from '@/components/receipts/ReceiptRows';
import { ReceiptSheet } from '@/components/receipts/ReceiptSheet';
import { YardButton, YardCard, YardMoneyRow, YardNotice, YardSection } from '@/components/ui';
import { useReceipts } from '@/hooks/receipts';
import { useBusiness } from '@/hooks/use-session';
import { router } from '@/lib/navigation';
import { SettleHeldSheet } from './SettleHeldSheet';
import { TakeDepositSheet } from './TakeDepositSheet';

/** A contract's deposit. Staff take and settle it here, and the customer sees what is held. */
export function DepositCard({ contract }: { contract: Contract }): ReactElement | null {
  const { id, customerId, currency, deposit, held } = contract;
  const receipts = useReceipts(customerId, id);
  const manages = useBusiness().can('money.manage');
  const [task, setTask] = useState<'take' | 'settle' | Receipt>();
  const isRunning = contract.rentals.some(({ state }) => isRentalBooked(state));
  const draft = contract.invoices.find(({ state }) => state === 'draft');
  const hasHistory = held > 0 || receipts.items.length > 0;
  const canTake = manages && isRunning;
  const close = (): void => setTask(undefined);

  function openDraft(draftId: string): void {
    close();
    router.push(`/invoices/${draftId}`);
  }

  if (!hasHistory && !canTake) return null;
  return (
    <YardSection
      title="Deposit"
      action={hasHistory && { label: 'History', onPress: () => router.push(`/held/${customerId}`) }}
    >
      <YardCard>
        {deposit > 0 && <YardMoneyRow label="Agreed" amount={deposit} currency={currency} />}
        <YardMoneyRow strong label="Held" amount={held} currency={currency} />
        <ReceiptRows list={receipts} />
        {manages && (canTake || held > 0) && (
          <View className="flex-row flex-wrap gap-2">
            {canTake && (
              <YardButton
                small
                variant="outline"
                className="grow"
                label={held > 0 ? 'Take more' : 'Take deposit'}
                onPress={() => setTask('take')}
              />
            )}
            {held > 0 && (
              <YardButton
                small
                variant="outline"
                className="grow"
                label="Settle deposit"
                onPress={() => setTask('settle')}
              />
            )}
          </View>
        )}
      </YardCard>
      {task === 'take' && (
        <TakeDepositSheet contract={contract} onTaken={setTask} onClose={close} />
      )}
      {typeof task === 'object' && <ReceiptSheet receipt={task} opensOn="print" onClose={close} />}
      {task === 'settle' && (
        <SettleHeldSheet
          customerId={customerId}
          contractId={id}
          cameBy={receipts.items.find(({ reversal }) => !reversal)?.method}
          returnsRest={!isRunning && !draft}
          onClose={close}
        >
          {draft && (
            <YardNotice
              tone="amber"
              message={`${draft.number} is still a draft. Send it first to pay it from the deposit.`}
              action={{ label: `Open ${draft.number}`, onPress: () => openDraft(draft.id) }}
            />
          )}
        </SettleHeldSheet>
      )}
    </YardSection>
  );
}
