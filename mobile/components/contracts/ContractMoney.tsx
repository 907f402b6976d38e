import { formatMoney, sumOf, type Contract } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { isYardSide } from '@/components/rentals/rental-words';
import { YardCard, YardDivider, YardFigure, YardMoneyRow, YardNotice } from '@/components/ui';
import { useDismissDeposit } from '@/hooks/contracts';
import { draftsOf, dueToBill } from './contract-words';

interface Props {
  contract: Contract;
}

/** It leads with the price until there is an invoice, and then with what is owed. */
export function ContractMoney({ contract }: Props): ReactElement {
  const { currency, total, invoiced, owed } = contract;
  const isInvoiced = contract.invoices.some(({ issuedOn }) => issuedOn);
  const drafted = sumOf(draftsOf(contract).map((draft) => draft.total));
  // The customer's copy has no drafts, so it cannot say what is left.
  const unbilled = isYardSide(contract) ? dueToBill(contract) : 0;
  const row = (label: string, amount: number): ReactElement => (
    <YardMoneyRow label={label} amount={amount} currency={currency} />
  );
  return (
    <YardCard>
      <YardFigure
        label={isInvoiced ? 'Owed' : 'Agreed price'}
        value={formatMoney(isInvoiced ? owed : total, currency)}
        caption={contract.taxRatePct > 0 ? 'All figures are with tax.' : undefined}
      />
      <YardDivider />
      {isInvoiced && row('Agreed price', total)}
      {row('Invoiced', invoiced)}
      {drafted > 0 && row('Drafted, not sent', drafted)}
      {unbilled > 0 && row(contract.finished ? 'Left to bill' : 'To bill up to today', unbilled)}
    </YardCard>
  );
}

export function DepositStillHeld({ contract }: Props): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const held = formatMoney(contract.held, contract.currency);
  return (
    <>
      <YardNotice
        tone="amber"
        message={`The hire is over, and ${held} of its deposit is still held. Settle it under Deposit, below.`}
        action={{ label: 'Keep holding it', onPress: () => setIsAsking(true) }}
      />
      <WriteSheet
        open={isAsking}
        title="Keep holding the deposit?"
        message={`It leaves the Dashboard. The ${held} stays the customer’s, and can still be settled here.`}
        confirmLabel="Dismiss the reminder"
        write={useDismissDeposit(contract)}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
