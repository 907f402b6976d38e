import { formatDay, formatMoney, type Day, type MoneyChart } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { YardCard, YardIconButton, YardMoneyRow, YardText } from '@/components/ui';
import { COLORS } from '@/constants/theme';

const HEIGHT = 120;

const SERIES = [
  { name: 'invoiced', label: 'Invoiced', color: COLORS.outline },
  { name: 'collected', label: 'Collected', color: COLORS.ink },
] as const;

interface Props {
  chart: MoneyChart;
  /** The month that is picked out first, if the chart has it. */
  startsOn: Day;
}

/** A month of voids or refunds can be below zero, and then hangs under the line. */
export function MonthsChart({ chart: { months, currency }, startsOn }: Props): ReactElement {
  const first = months.findIndex(({ month }) => month === startsOn);
  const [chosen, setChosen] = useState(first < 0 ? months.length - 1 : first);
  const values = months.flatMap((month) => SERIES.map(({ name }) => month[name]));
  const highest = Math.max(1, ...values);
  const perUnit = HEIGHT / (highest - Math.min(0, ...values));
  const zero = highest * perUnit;
  const shown = months[chosen];
  const inWords = months.map(
    ({ month, collected }) => `${formatDay(month, 'MMMM')} ${formatMoney(collected, currency)}`,
  );

  return (
    <YardCard>
      <View className="flex-row gap-4">
        {SERIES.map(({ label, color }) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: color }} />
            <YardText variant="caption">{label}</YardText>
          </View>
        ))}
      </View>
      <View
        accessible
        role="img"
        aria-label={`Collected: ${inWords.join(', ')}`}
        className="flex-row"
      >
        {months.map((month, index) => (
          <View
            key={month.month}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => setChosen(index)}
            className={`flex-1 items-center gap-1.5 rounded-lg py-2 ${index === chosen ? 'bg-raised' : 'bg-card'}`}
          >
            <View className="w-full flex-row justify-center gap-0.5" style={{ height: HEIGHT }}>
              <View className="absolute inset-x-0 h-px bg-line" style={{ top: zero }} />
              {SERIES.map(({ name, color }) => {
                const height = month[name] && Math.max(2, Math.abs(month[name]) * perUnit);
                const marginTop = month[name] > 0 ? zero - height : zero;
                return (
                  <View
                    key={name}
                    className="w-[32%] rounded-sm"
                    style={{ height, marginTop, backgroundColor: color }}
                  />
                );
              })}
            </View>
            <YardText variant="caption" color={index === chosen ? 'ink' : 'faint'}>
              {formatDay(month.month, 'MMM').charAt(0)}
            </YardText>
          </View>
        ))}
      </View>
      {shown && (
        <View className="gap-2">
          <View className="-mr-3 flex-row items-center">
            <YardText variant="strong" className="flex-1">
              {formatDay(shown.month, 'MMMM YYYY')}
            </YardText>
            <YardIconButton
              plain
              icon="chevron-back"
              label="Earlier in the chart"
              disabled={chosen === 0}
              onPress={() => setChosen(chosen - 1)}
            />
            <YardIconButton
              plain
              icon="chevron-forward"
              label="Later in the chart"
              disabled={chosen === months.length - 1}
              onPress={() => setChosen(chosen + 1)}
            />
          </View>
          <YardMoneyRow label="Invoiced" amount={shown.invoiced} currency={currency} />
          <YardMoneyRow label="Credited" amount={shown.credited} currency={currency} />
          <YardMoneyRow label="Collected" amount={shown.collected} currency={currency} />
        </View>
      )}
    </YardCard>
  );
}
