import { describeHeldPart, type HeldMoney } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { AmountRow } from '@/components/receipts/AmountRow';
import { YardButton, YardMoneyRow } from '@/components/ui';
import { useBusiness } from '@/hooks/use-session';
import { SettleHeldSheet } from './SettleHeldSheet';

/** Each deposit, which is settled on its contract, and the credit. */
export function HeldParts({ held }: { held: HeldMoney }): ReactElement {
  const { customerId, credit, deposits, currency } = held;
  const manages = useBusiness().can('money.manage');
  const [isSettling, setIsSettling] = useState(false);
  return (
    <>
      {deposits.map((deposit) => (
        <AmountRow
          key={deposit.contractId}
          title={describeHeldPart(deposit)}
          amount={deposit.amount}
          currency={currency}
          href={`/contracts/${deposit.contractId}`}
        />
      ))}
      {(credit > 0 || deposits.length === 0) && (
        <YardMoneyRow strong label="Credit on account" amount={credit} currency={currency} />
      )}
      {manages && credit > 0 && (
        <YardButton
          small
          variant="outline"
          label="Apply or hand back credit"
          onPress={() => setIsSettling(true)}
        />
      )}
      {isSettling && (
        <SettleHeldSheet customerId={customerId} onClose={() => setIsSettling(false)} />
      )}
    </>
  );
}
