import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Tabs } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { YardSegments } from './YardChoices';
import { YardInset } from './YardScroll';

/** The web build only stacks a tab behind the next, where keyboards and screen readers still reach it. */
function HiddenWhenCovered({ children }: { children: ReactNode }): ReactElement {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return (
    // The navigator switches pointer events, and every element that inherits them is restyled.
    <View style={{ flex: 1, display: isCovered ? 'none' : 'flex', pointerEvents: 'auto' }}>
      {children}
    </View>
  );
}

/** Sibling screens that stay mounted once seen, so that coming back to one is instant. */
export function KeptScreens(
  props: Pick<ComponentProps<typeof Tabs>, 'tabBar' | 'backBehavior' | 'children'>,
): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      screenLayout={({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>}
      {...props}
    />
  );
}

interface Props {
  /** `name` is the route file's. */
  tabs: readonly { name: string; title: string }[];
}

export function YardTabs({ tabs }: Props): ReactElement {
  const tabBar = ({ state, navigation }: BottomTabBarProps): ReactElement => (
    <YardInset className="pb-3">
      <YardSegments
        label="Tabs"
        options={tabs.map(({ name, title }) => ({ value: name, label: title }))}
        value={state.routes[state.index]?.name}
        onChange={(name) => navigation.navigate(name)}
      />
    </YardInset>
  );
  return (
    <KeptScreens backBehavior="none" tabBar={tabBar}>
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </KeptScreens>
  );
}
