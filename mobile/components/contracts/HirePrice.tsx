import { cheapestMix, countOf, describeMix, hirePrice, type Rates } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardMoneyRow, YardText } from '@/components/ui';

interface Props {
  rates: Rates;
  days: number;
  currency: string;
}

/** One machine's price before tax, with the mix that makes it. */
export function HirePrice({ rates, days, currency }: Props): ReactElement {
  return (
    <View className="gap-0.5">
      <YardMoneyRow
        label={countOf(days, 'day')}
        amount={hirePrice(rates, days)}
        currency={currency}
      />
      <YardText variant="caption" tabular>
        {describeMix(cheapestMix(rates, days), currency) || 'No charge'}
      </YardText>
    </View>
  );
}
