import type { KeyboardEvent, ReactElement, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  /** Read aloud in place of the content. */
  label?: string;
  /** For a button that stays on, such as a filter. */
  selected?: boolean;
  ref?: Ref<View>;
}

export function YardPressable({
  label,
  role = 'button',
  selected,
  onPress,
  className = '',
  ...rest
}: Props): ReactElement {
  // The web build presses on Space for buttons only.
  const pressOnSpace = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || role === 'link' || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  };
  const platformProps =
    Platform.OS === 'web'
      ? { 'aria-pressed': selected, onKeyDown: pressOnSpace }
      : { 'aria-selected': selected };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress?.()}
      className={`active:opacity-60 ${className}`}
      {...platformProps}
      {...rest}
    />
  );
}
