import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { OpenMenuContext } from '@/components/ui';
import { COLORS, LAYOUT } from '@/constants/theme';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { Menu } from './Menu';

/** The drawer lies around the whole stack, so that on a desktop it stays beside detail screens too. */
export function Shell({
  hasMenu,
  children,
}: {
  hasMenu: boolean;
  children: ReactNode;
}): ReactElement {
  const isPermanent = useIsDesktop() && hasMenu;
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => {
    Keyboard.dismiss();
    setIsOpen(true);
  }, []);
  const close = useCallback(() => setIsOpen(false), []);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    }).remove;
  }, [isOpen, close]);

  return (
    <Drawer
      open={isOpen}
      onOpen={open}
      onClose={close}
      drawerType={isPermanent ? 'permanent' : 'front'}
      // A swipe from the edge means Back.
      swipeEnabled={isOpen}
      overlayAccessibilityLabel="Close menu"
      drawerStyle={{ width: LAYOUT.drawer, backgroundColor: COLORS.card }}
      // A closed drawer is only moved aside, where keyboards and screen readers would still find it.
      renderDrawerContent={() =>
        (isOpen || isPermanent) && (
          <View className="flex-1 border-r border-line">
            <Menu onLeave={close} />
          </View>
        )
      }
    >
      <OpenMenuContext value={hasMenu && !isPermanent ? open : null}>{children}</OpenMenuContext>
    </Drawer>
  );
}
