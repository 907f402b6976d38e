import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { COLORS, type Color } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration only: whatever holds the icon carries the words. */
export function YardIcon({ name, size = 20, color = 'ink' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[color]} />;
}
