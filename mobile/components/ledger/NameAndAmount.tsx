import { formatMoney, type Money } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardText } from '@/components/ui';

interface Props {
  name: string;
  amount: Money;
  currency: string;
  /** Greys out an amount that adds to no total. */
  uncounted?: boolean;
}

/** An amount is never cut or broken. Where both cannot fit, it drops under the name. */
export function NameAndAmount({ name, amount, currency, uncounted }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-end gap-x-3">
      <YardText variant="strong" numberOfLines={2} className="shrink grow basis-[130px]">
        {name}
      </YardText>
      <YardText variant="strong" color={uncounted ? 'faint' : 'ink'} tabular>
        {formatMoney(amount, currency)}
      </YardText>
    </View>
  );
}
