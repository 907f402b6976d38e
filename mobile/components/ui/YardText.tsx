import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { COLORS, type Color } from '@/constants/theme';

const VARIANTS = {
  title: ['font-extrabold text-[34px] leading-[38px] tracking-[-1.2px]', 'ink'],
  figure: ['font-extrabold text-[40px] leading-[46px] tracking-[-1.4px]', 'ink'],
  headline: ['font-extrabold text-[26px] leading-[31px] tracking-[-0.8px]', 'ink'],
  heading: ['font-extrabold text-[20px] leading-[26px] tracking-[-0.4px]', 'ink'],
  strong: ['font-semibold text-[16px] leading-[22px]', 'ink'],
  button: ['font-extrabold text-[16px] leading-[22px]', 'ink'],
  body: ['font-regular text-[15px] leading-[22px]', 'ink'],
  caption: ['font-regular text-[13px] leading-[18px]', 'muted'],
  tag: ['font-semibold text-[13px] leading-[18px]', 'ink'],
  eyebrow: ['font-semibold text-[12px] leading-[16px] tracking-[2px] uppercase', 'faint'],
  label: ['font-semibold text-[11px] leading-[14px] tracking-[1px] uppercase', 'faint'],
} as const satisfies Record<string, [string, Color]>;

// On the web these become classes, where an inline style is worked out for each text afresh.
const INKS = StyleSheet.create(
  Object.fromEntries(Object.entries(COLORS).map(([name, color]) => [name, { color }])),
);
const DIGITS = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: Color;
  /** Digits of equal width, so that amounts line up. */
  tabular?: boolean;
  /** Shrinks to one line where a phone's large text would break it. */
  fits?: boolean;
}

export function YardText({
  variant = 'body',
  color,
  tabular,
  fits,
  className = '',
  style,
  ...rest
}: Props): ReactElement {
  const [classes, usualColor] = VARIANTS[variant];
  return (
    <Text
      // A title is large already, and any larger would break inside a word.
      maxFontSizeMultiplier={variant === 'title' ? 1.3 : 1.6}
      {...(fits && Platform.OS !== 'web' && { numberOfLines: 1, adjustsFontSizeToFit: true })}
      className={`${classes} ${className}`}
      style={[INKS[color ?? usualColor], tabular && DIGITS.tabular, style]}
      {...rest}
    />
  );
}
