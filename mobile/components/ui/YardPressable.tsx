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
  // The web build leaves Enter on a link to the browser, and presses on Space for buttons only.
  const pressByKey = (event: KeyboardEvent): void => {
    if (role === 'button' || rest.disabled) return;
    if (event.key !== (role === 'link' ? 'Enter' : ' ')) return;
    event.preventDefault();
    onPress?.();
  };
  const platformProps =
    Platform.OS === 'web'
      ? { 'aria-pressed': selected, onKeyDown: pressByKey }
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
