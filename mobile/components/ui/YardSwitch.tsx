import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardPressable } from './YardPressable';
import { YardText } from './YardText';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that a gloved thumb finds it. */
export function YardSwitch({ label, hint, value, onChange, disabled }: Props): ReactElement {
  return (
    <YardPressable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-[52px] flex-row items-center gap-4"
    >
      <View className="flex-1 gap-0.5">
        <YardText variant="strong">{label}</YardText>
        {!!hint && <YardText variant="caption">{hint}</YardText>}
      </View>
      <View
        className={`h-8 w-[52px] justify-center rounded-full border px-[3px] ${value ? 'items-end border-ink bg-ink' : 'items-start border-outline bg-raised'}`}
      >
        <View className={`h-6 w-6 rounded-full ${value ? 'bg-canvas' : 'bg-muted'}`} />
      </View>
    </YardPressable>
  );
}
