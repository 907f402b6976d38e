import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { YardIcon, type IconName } from './YardIcon';
import { YardPressable } from './YardPressable';
import { YardText } from './YardText';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  label?: string;
  /** No padding, for a photo that reaches the edge. */
  flush?: boolean;
  className?: string;
}

export function YardCard({
  children,
  onPress,
  label,
  flush,
  className = '',
}: CardProps): ReactElement {
  // Two classes for one property are settled by the stylesheet's order, so the caller's must stand alone.
  const padding = flush || /(^| )p-/.test(className) ? '' : 'p-5';
  const gap = flush || /(^| )gap-/.test(className) ? '' : 'gap-3';
  const classes = `overflow-hidden rounded-card border border-line bg-card ${padding} ${gap} ${className}`;
  return onPress ? (
    <YardPressable label={label} onPress={onPress} className={classes}>
      {children}
    </YardPressable>
  ) : (
    <View className={classes}>{children}</View>
  );
}

interface RowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  left?: ReactNode;
  right?: ReactNode;
  onPress?: () => void;
  /** No card of its own, for use inside one. */
  plain?: boolean;
  selected?: boolean;
}

export function YardRow({
  title,
  subtitle,
  icon,
  left,
  right,
  onPress,
  plain,
  selected,
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-raised">
          <YardIcon name={icon} size={18} />
        </View>
      )}
      {left}
      <View className="flex-1 gap-0.5">
        <YardText variant="strong" numberOfLines={2}>
          {title}
        </YardText>
        {!!subtitle && <YardText variant="caption">{subtitle}</YardText>}
      </View>
      {right ?? (onPress && <YardIcon name="chevron-forward" size={18} color="faint" />)}
    </>
  );
  const surface = plain
    ? '-mx-2 min-h-[48px] rounded-xl px-2 py-1'
    : 'rounded-card border border-line bg-card px-5 py-4';
  const classes = `flex-row items-center gap-3 ${surface}`;
  return onPress ? (
    <YardPressable onPress={onPress} selected={selected} className={classes}>
      {content}
    </YardPressable>
  ) : (
    <View className={classes}>{content}</View>
  );
}
