import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  Platform,
  RefreshControl,
  ScrollView,
  View,
  type RefreshControlProps,
} from 'react-native';
import { COLORS, LAYOUT } from '@/constants/theme';

/** The widest that the screen's content may be, margins aside. */
export const ContentWidthContext = createContext<number>(LAYOUT.content);

/** Gives the screen's margins, and centres the content on a wide window. */
export function YardInset({
  children,
  className = '',
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  const maxWidth = useContext(ContentWidthContext) + 2 * LAYOUT.margin;
  return (
    <View className={`w-full gap-4 self-center px-6 ${className}`} style={{ maxWidth }}>
      {children}
    </View>
  );
}

export interface Refreshable {
  onRefresh?: () => unknown;
  refreshing?: boolean;
}

export function refreshControlFor({
  onRefresh,
  refreshing = false,
}: Refreshable): ReactElement<RefreshControlProps> | undefined {
  if (!onRefresh || Platform.OS === 'web') return undefined;
  return <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={COLORS.ink} />;
}

const RevealContext = createContext<(view: View | null) => void>(() => {});

/** The field above what is revealed stays in view. */
const FIELD_HEIGHT = 110;

export function YardScroll({
  children,
  ...refresh
}: Refreshable & { children: ReactNode }): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const reveal = useCallback((view: View | null) => {
    scroll.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, room) => {
      view?.measureInWindow((_x, y, _width, height) => {
        const by = Math.min(y + height + LAYOUT.gap - (top + room), y - top - FIELD_HEIGHT);
        if (by > 0) scroll.current?.scrollTo({ y: offset.current + by });
      });
    });
  }, []);
  return (
    <ScrollView
      ref={scroll}
      // A keyboard can scroll only what it can focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      style={{ outlineOffset: -2 }}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControlFor(refresh)}
      contentContainerStyle={{ paddingTop: 4, paddingBottom: 32 }}
    >
      <RevealContext value={reveal}>
        <YardInset>{children}</YardInset>
      </RevealContext>
    </ScrollView>
  );
}

/** Scrolls suggestions under a field into view when they appear or grow. */
export function YardReveal({ children }: { children: ReactNode }): ReactElement {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (Keyboard.isVisible()) return;
    // They came with the field's focus, so the keyboard is still on its way over them.
    const opening = Keyboard.addListener('keyboardDidShow', () => {
      opening.remove();
      requestAnimationFrame(() => reveal(view.current));
    });
    return () => opening.remove();
  }, [reveal]);
  return (
    <View ref={view} onLayout={() => reveal(view.current)}>
      {children}
    </View>
  );
}
