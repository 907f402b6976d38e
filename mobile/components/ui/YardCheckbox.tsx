import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Color } from '@/constants/theme';
import { YardIcon } from './YardIcon';
import { YardPressable } from './YardPressable';
import { YardText } from './YardText';

interface Props {
  label: string;
  checked: boolean | 'mixed';
  onPress: () => void;
}

const ICONS = { true: 'checkbox', mixed: 'remove-circle', false: 'square-outline' } as const;

export function YardCheckbox({ label, checked, onPress }: Props): ReactElement {
  return (
    <YardPressable
      role="checkbox"
      label={label}
      aria-checked={checked}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center"
    >
      <YardIcon name={ICONS[`${checked}`]} size={22} color={checked ? 'ink' : 'muted'} />
    </YardPressable>
  );
}

/** A tick box with its words, all of which can be tapped. */
export function YardCheckRow({
  label,
  detail,
  color,
  checked,
  onPress,
}: Props & { detail?: string; color?: Color }): ReactElement {
  return (
    <YardPressable
      role="checkbox"
      aria-checked={checked}
      onPress={onPress}
      className="-mx-2 min-h-[48px] flex-row items-center gap-3 rounded-xl px-2 py-1"
    >
      <YardIcon name={ICONS[`${checked}`]} size={22} color={checked ? 'ink' : 'muted'} />
      <View className="flex-1 gap-0.5">
        <YardText variant="strong" color={color}>
          {label}
        </YardText>
        {!!detail && <YardText variant="caption">{detail}</YardText>}
      </View>
    </YardPressable>
  );
}
