import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Platform, RefreshControl, ScrollView, View, type RefreshControlProps } from 'react-native';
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

export function YardScroll({
  children,
  ...refresh
}: Refreshable & { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      // A keyboard can scroll only what it can focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      style={{ outlineOffset: -2 }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControlFor(refresh)}
      contentContainerStyle={{ paddingTop: 4, paddingBottom: 32 }}
    >
      <YardInset>{children}</YardInset>
    </ScrollView>
  );
}
