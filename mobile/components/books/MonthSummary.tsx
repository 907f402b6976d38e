import {
  formatMoney,
  type Money,
  type MoneySummary,
  type SumRow,
  type TaxSummary,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Sums } from '@/components/ledger/Sums';
import { YardCard, YardDivider, YardFigure, YardMoneyRow, YardText } from '@/components/ui';

const ifAny = (label: string, amount: Money): SumRow[] => (amount === 0 ? [] : [{ label, amount }]);

/** Without held money, what was received is what was collected. */
function Received({ summary }: { summary: MoneySummary }): ReactElement | null {
  const { currency, collected, held, heldOpening, heldImported, received } = summary;
  if (!held && !heldOpening && !heldImported) return null;
  return (
    <YardCard>
      <Sums
        currency={currency}
        rows={[
          { label: 'Collected on invoices', amount: collected },
          { label: 'Held at the end', amount: held },
          { label: 'Less held at the start', amount: heldOpening },
          ...ifAny('Less credit imported', heldImported),
          { label: 'Received', amount: received, strong: true },
        ]}
      />
      <YardText variant="caption" color="faint">
        Held money is customers’ credit and deposits. Received is what the cash book adds up to.
      </YardText>
    </YardCard>
  );
}

export function MonthSummary({ summary }: { summary: MoneySummary }): ReactElement {
  const {
    currency,
    opening,
    invoiced,
    broughtForward,
    credited,
    writtenOff,
    collected,
    outstanding,
  } = summary;
  return (
    <View testID="summary" className="gap-3">
      <YardCard className="gap-4">
        <YardFigure label="Collected" value={formatMoney(collected, currency)} />
        <Sums
          currency={currency}
          rows={[
            { label: 'Owed at the start', amount: opening },
            ...ifAny('Opening balances', broughtForward),
            { label: 'Invoiced', amount: invoiced - broughtForward },
            { label: 'Less credited', amount: credited - writtenOff },
            ...ifAny('Less written off', writtenOff),
            { label: 'Less collected', amount: collected },
            { label: 'Outstanding', amount: outstanding, strong: true },
          ]}
        />
        <YardDivider />
        <View className="gap-2">
          <YardMoneyRow label="Tax" amount={summary.tax} currency={currency} />
          <YardMoneyRow
            label="Deposits to settle"
            amount={summary.depositsToSettle}
            currency={currency}
          />
          <YardText variant="caption" color="faint">
            Invoiced is with tax, less voids. Tax is less voids and credits. Deposits to settle are
            those billed on invoices, as of today, before tax.
          </YardText>
        </View>
      </YardCard>
      <Received summary={summary} />
    </View>
  );
}

export function TaxByRate({ currency, rates }: TaxSummary): ReactElement {
  return (
    <YardCard>
      {rates.length === 0 && <YardText color="muted">Nothing was sold on these dates.</YardText>}
      {rates.map(({ taxRatePct, sales, tax }) => (
        <YardMoneyRow
          key={taxRatePct}
          label={`${taxRatePct}% on ${formatMoney(sales, currency)}`}
          amount={tax}
          currency={currency}
        />
      ))}
    </YardCard>
  );
}
