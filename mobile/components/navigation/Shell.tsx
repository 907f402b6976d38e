import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { OpenMenuContext } from '@/components/ui';
import { COLORS, LAYOUT } from '@/constants/theme';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { Menu } from './Menu';
import { useOpenDrawer } from './use-open-drawer';

const DRAWER = { width: LAYOUT.drawer, backgroundColor: COLORS.card };

// The web drawer would ease away slowly, over the screen just chosen. This starts it half-way out.
const QUICK_EXIT = Platform.OS === 'web' && {
  ...DRAWER,
  transition: 'transform 0.2s ease-out -0.08s',
};

interface Props {
  hasMenu: boolean;
  children: ReactNode;
}

/** The drawer lies around the whole stack, so that on a desktop it stays beside detail screens too. */
export function Shell({ hasMenu, children }: Props): ReactElement {
  const isPermanent = useIsDesktop() && hasMenu;
  const menu = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [isSlidOut, setIsSlidOut] = useState(false);
  const open = useCallback(() => {
    Keyboard.dismiss();
    setIsOpen(true);
  }, []);
  const close = useCallback(() => setIsOpen(false), []);
  if (isPermanent && (isOpen || isSlidOut)) {
    setIsOpen(false);
    setIsSlidOut(false);
  }
  useOpenDrawer(isOpen, close, menu);

  const isUsable = isOpen || isPermanent;
  return (
    <Drawer
      open={isOpen}
      onOpen={open}
      onClose={close}
      onTransitionEnd={(closing) => setIsSlidOut(!closing)}
      drawerType={isPermanent ? 'permanent' : 'front'}
      // A swipe from the edge means Back.
      swipeEnabled={isOpen}
      overlayAccessibilityLabel="Close menu"
      drawerStyle={(!isOpen && QUICK_EXIT) || DRAWER}
      // A closed drawer is only moved aside, where keyboards and screen readers would still find it.
      renderDrawerContent={() =>
        (isUsable || isSlidOut) && (
          <View ref={menu} aria-hidden={!isUsable} className="flex-1 border-r border-line">
            <Menu onLeave={close} />
          </View>
        )
      }
    >
      <OpenMenuContext value={hasMenu && !isPermanent ? open : null}>{children}</OpenMenuContext>
    </Drawer>
  );
}
