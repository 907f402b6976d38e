import { useContext, type KeyboardEvent, type ReactElement, type Ref } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';
import { UnseenContext } from './YardOnceSeen';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  /** Read aloud in place of the content. */
  label?: string;
  /** For a button that stays on, such as a filter. */
  selected?: boolean;
  ref?: Ref<View>;
}

function chooseByArrow(event: KeyboardEvent): void {
  const { previousElementSibling: previous, nextElementSibling: next } = event.currentTarget;
  const neighbours = { ArrowLeft: previous, ArrowUp: previous, ArrowRight: next, ArrowDown: next };
  const neighbour: unknown = Reflect.get(neighbours, event.key);
  if (!(neighbour instanceof HTMLElement)) return;
  event.preventDefault();
  neighbour.focus();
  neighbour.click();
}

export function YardPressable({
  label,
  role = 'button',
  selected,
  onPress,
  className = '',
  ...rest
}: Props): ReactElement {
  const disabled = useContext(UnseenContext) || rest.disabled;
  // The web build leaves Enter on a link to the browser, and presses on Space for buttons only.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (role === 'button' || disabled) return;
    if (role === 'tab' || role === 'radio') chooseByArrow(event);
    if (event.key !== (role === 'link' ? 'Enter' : ' ')) return;
    event.preventDefault();
    onPress?.();
  };
  const platformProps =
    Platform.OS === 'web' ? { 'aria-pressed': selected, onKeyDown } : { 'aria-selected': selected };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress?.()}
      className={`active:opacity-60 ${className}`}
      {...platformProps}
      {...rest}
      disabled={disabled}
    />
  );
}
