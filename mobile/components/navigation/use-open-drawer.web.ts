import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** The open drawer holds the focus, closes on Escape, and gives the focus back. */
export function useOpenDrawer(
  isOpen: boolean,
  close: () => void,
  menuRef: RefObject<View | null>,
): void {
  useEffect(() => {
    const menu = menuRef.current;
    if (!isOpen || !(menu instanceof HTMLElement)) return;
    const opener = document.querySelector<HTMLElement>(':focus-visible');
    const controls = (): HTMLElement[] => [...menu.querySelectorAll<HTMLElement>('[tabindex="0"]')];
    const listening = new AbortController();
    const { signal } = listening;

    menu.addEventListener(
      'keydown',
      (event) => {
        const inOrder = event.shiftKey ? controls().reverse() : controls();
        if (event.key !== 'Tab' || event.target !== inOrder.at(-1)) return;
        event.preventDefault();
        inOrder[0]?.focus();
      },
      { signal },
    );
    // A sheet over the drawer stops its own Escape before it reaches the window.
    addEventListener('keyup', ({ key }) => key === 'Escape' && close(), { signal });
    controls()[0]?.focus({ preventScroll: true });

    return () => {
      listening.abort();
      opener?.focus();
    };
  }, [isOpen, close, menuRef]);
}
