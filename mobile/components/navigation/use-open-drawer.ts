import { useEffect, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';

/** Android's back button closes the drawer before it leaves a screen. */
export function useOpenDrawer(
  isOpen: boolean,
  close: () => void,
  _menu: RefObject<View | null>,
): void {
  useEffect(() => {
    if (!isOpen) return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    }).remove;
  }, [isOpen, close]);
}
