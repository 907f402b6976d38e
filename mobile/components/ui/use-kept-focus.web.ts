import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

let lastPressed: HTMLElement | null = null;

// By the time a screen hears that it is covered, the browser has already taken its focus away.
addEventListener('keydown', ({ target }) => (lastPressed = target as HTMLElement), true);
addEventListener('pointerdown', () => (lastPressed = null), true);

/** Someone who left a screen by keyboard comes back to the control that they left it by. */
export function useKeptFocus(): void {
  const leftBy = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      leftBy.current?.focus({ preventScroll: true });
      return () => {
        leftBy.current = lastPressed?.closest('main') ? lastPressed : null;
      };
    }, []),
  );
}
