import { formatDay, type Rental } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardCard, YardMoneyRow, YardSection, YardText, YardValueRow } from '@/components/ui';

/** What was really invoiced, which edits, credits and the days out can part from the agreed price. */
export function BilledCard({ rental }: { rental: Rental }): ReactElement | null {
  const { invoiced, owed, toBill, overBilled, billThrough, invoiceState, currency } = rental;
  if (invoiced + toBill === 0 && (invoiceState ?? 'draft') === 'draft') return null;
  const isCounter = rental.origin === 'counter';
  return (
    <YardSection title="Billed">
      <YardCard>
        {billThrough && <YardValueRow label="Charged up to" value={formatDay(billThrough)} />}
        {isCounter && (
          <YardMoneyRow
            label="Its hire, before tax"
            amount={rental.hireInvoiced}
            currency={currency}
          />
        )}
        {toBill > 0 && (
          <YardMoneyRow label="Left to bill, before tax" amount={toBill} currency={currency} />
        )}
        {overBilled > 0 && (
          <YardMoneyRow
            label="Was billed beyond its price"
            amount={overBilled}
            currency={currency}
          />
        )}
        <YardMoneyRow label="Invoiced, less credits" amount={invoiced} currency={currency} />
        <YardMoneyRow strong label="Owed" amount={owed} currency={currency} />
        {isCounter && (
          <YardText variant="caption">
            Its invoices may cover the rest of the contract too.
          </YardText>
        )}
      </YardCard>
    </YardSection>
  );
}
