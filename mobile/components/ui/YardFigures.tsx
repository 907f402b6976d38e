import { formatMoney, type Money } from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Color, Tone } from '@/constants/theme';
import { YardCard } from './YardCard';
import { YardDot } from './YardChip';
import { YardText } from './YardText';

interface RowProps {
  label: string;
  strong?: boolean;
  color?: Color;
}

export function YardValueRow({
  label,
  value,
  strong,
  color,
}: RowProps & { value: ReactNode }): ReactElement {
  const variant = strong ? 'strong' : 'body';
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4">
      <YardText variant={variant} color={strong ? 'ink' : 'muted'} className="shrink">
        {label}
      </YardText>
      {typeof value === 'object' ? (
        value
      ) : (
        <YardText variant={variant} color={color} tabular className="shrink grow text-right">
          {value}
        </YardText>
      )}
    </View>
  );
}

export function YardMoneyRow({
  amount,
  currency,
  ...row
}: RowProps & { amount: Money; currency: string }): ReactElement {
  return <YardValueRow {...row} value={formatMoney(amount, currency)} />;
}

interface FigureProps {
  label: string;
  value: string | number;
  caption?: string;
}

/** Long figures step down in size, since a figure that wraps or is cut off misleads. */
export function YardFigure({
  label,
  value,
  caption,
  color,
}: FigureProps & { color?: Color }): ReactElement {
  const { length } = String(value);
  return (
    <View className="gap-1">
      <YardText variant="label">{label}</YardText>
      <YardText
        fits
        variant={length <= 11 ? 'figure' : length <= 17 ? 'headline' : 'heading'}
        color={color}
      >
        {value}
      </YardText>
      {!!caption && <YardText variant="caption">{caption}</YardText>}
    </View>
  );
}

export function YardTile({
  label,
  value,
  caption,
  tone,
  onPress,
}: FigureProps & { tone?: Tone; onPress?: () => void }): ReactElement {
  const { length } = String(value);
  return (
    <YardCard
      onPress={onPress}
      label={[`${label}: ${value}`, caption].filter(Boolean).join(', ')}
      className="grow gap-1 p-4"
    >
      <YardText fits variant={length <= 7 ? 'headline' : length <= 10 ? 'heading' : 'tag'}>
        {value}
      </YardText>
      <View className="flex-row items-center gap-2">
        {tone && <YardDot tone={tone} />}
        <YardText variant="tag" color="muted" className="shrink">
          {label}
        </YardText>
      </View>
      {!!caption && (
        <YardText variant="caption" color="faint">
          {caption}
        </YardText>
      )}
    </YardCard>
  );
}
