import {
  countOf,
  formatMoney,
  lineAmount,
  rentalDays,
  rentalTotals,
  type RentalTerms,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardCard, YardDivider, YardMoneyRow, YardText } from '@/components/ui';

interface Props {
  terms: RentalTerms;
  currency: string;
  extraDays?: number;
}

export function PriceCard({ terms, currency, extraDays = 0 }: Props): ReactElement {
  const { dailyRate, deposit, taxRatePct } = terms;
  const { tax, total } = rentalTotals(terms, extraDays);
  const daysRow = (qty: number, noun: string): ReactElement => (
    <YardMoneyRow
      label={`${countOf(qty, noun)} × ${formatMoney(dailyRate, currency)}`}
      amount={lineAmount({ qty, unitPrice: dailyRate })}
      currency={currency}
    />
  );
  return (
    <YardCard>
      {daysRow(rentalDays(terms), 'day')}
      {extraDays > 0 && daysRow(extraDays, 'extra day')}
      {deposit > 0 && <YardMoneyRow label="Deposit" amount={deposit} currency={currency} />}
      <YardMoneyRow label={`Tax (${taxRatePct}%)`} amount={tax} currency={currency} />
      <YardDivider />
      <YardMoneyRow strong label="Total" amount={total} currency={currency} />
      {deposit > 0 && (
        <YardText variant="caption">
          The deposit is billed with the rental. The owner settles it after the return.
        </YardText>
      )}
    </YardCard>
  );
}
