import {
  cheapestMix,
  countOf,
  describeBlocks,
  formatMoney,
  lineAmount,
  rentalDays,
  rentalTotals,
  taxLabel,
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
  const { deposit, taxRatePct } = terms;
  const { tax, total } = rentalTotals(terms, extraDays);
  const days = rentalDays(terms) + extraDays;
  const mix = cheapestMix(terms, days);
  const remarks = [
    mix.some(({ rate }) => rate !== 'dailyRate') &&
      `This is the cheapest mix for ${countOf(days, 'day')}.`,
    extraDays > 0 && `It includes ${countOf(extraDays, 'extra day')}.`,
    deposit > 0 && 'The deposit is billed with the rental. The owner settles it after the return.',
  ].filter(Boolean);
  return (
    <YardCard>
      {mix.map((part) => (
        <YardMoneyRow
          key={part.rate}
          label={`${describeBlocks(part)} × ${formatMoney(part.unitPrice, currency)}`}
          amount={lineAmount(part)}
          currency={currency}
        />
      ))}
      {deposit > 0 && <YardMoneyRow label="Deposit" amount={deposit} currency={currency} />}
      <YardMoneyRow label={taxLabel(taxRatePct)} amount={tax} currency={currency} />
      <YardDivider />
      <YardMoneyRow strong label="Total" amount={total} currency={currency} />
      {remarks.length > 0 && <YardText variant="caption">{remarks.join(' ')}</YardText>}
    </YardCard>
  );
}
