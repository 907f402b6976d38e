import type { ReactElement } from 'react';
import { YardIcon } from './YardIcon';
import { YardPressable } from './YardPressable';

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
