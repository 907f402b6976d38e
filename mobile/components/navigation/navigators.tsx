import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { YardInset, YardSegments } from '@/components/ui';
import { heldBy, ROOT, type NavigatorEntry, type RouteTable } from '@/lib/navigation/table';
import { ScreenScope, SectionScope } from './BusinessScope';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

interface Member {
  name: string;
  component: ComponentType;
  options?: { title?: string };
}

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

const tabBar = ({ state, descriptors, navigation }: BottomTabBarProps): ReactElement => (
  <YardInset className="pb-3">
    <YardSegments
      label="Tabs"
      options={state.routes.flatMap(({ key, name }) => {
        const label = descriptors[key]?.options.title;
        return label ? { value: name, label } : [];
      })}
      value={state.routes[state.index]?.name}
      onChange={(name) => navigation.navigate(name)}
    />
  </YardInset>
);

function navigatorOf(kind: NavigatorEntry['kind'], members: Member[]): ReactElement {
  if (kind === 'stack') {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {members.map((member) => (
          <Stack.Screen key={member.name} {...member} />
        ))}
      </Stack.Navigator>
    );
  }
  // Sections and tabs stay mounted once seen, so that coming back to one is instant.
  return (
    <Tabs.Navigator
      backBehavior={kind === 'tabs' ? 'none' : 'history'}
      tabBar={kind === 'tabs' ? tabBar : () => null}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      screenLayout={({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>}
    >
      {members.map((member) => (
        <Tabs.Screen key={member.name} {...member} />
      ))}
    </Tabs.Navigator>
  );
}

function holdsSections({ navigators }: RouteTable, name: string): boolean {
  const entry = navigators[name];
  return entry?.kind === 'sections' || navigators[entry?.in ?? ROOT]?.kind === 'sections';
}

/** Gives every signed-in screen its business. A record's tabs share their layout's. */
function inBusiness(
  table: RouteTable,
  holder: string,
  path: string | undefined,
  Screen: ComponentType,
): ComponentType {
  const Scope = holdsSections(table, holder) ? SectionScope : holder === 'signedIn' && ScreenScope;
  // One element for good, so that a navigator's own renders stop short of the screen.
  const screen = <Screen />;
  return function Scoped() {
    return Scope && path ? <Scope path={path}>{screen}</Scope> : screen;
  };
}

/** One of the table's navigators in its layout, with all that it holds. */
export function declareNavigator(table: RouteTable, navigator = ROOT): ComponentType {
  const { kind = 'stack', layout: Layout = Fragment } = table.navigators[navigator] ?? {};
  // One element for good, so that a change of address does not render every screen again.
  const screens = navigatorOf(kind, [
    ...heldBy(navigator, table.navigators).map(([name, { path }]) => ({
      name,
      component: inBusiness(table, navigator, path, declareNavigator(table, name)),
    })),
    ...heldBy(navigator, table.screens).map(([name, { screen, tab }]) => ({
      name,
      component: inBusiness(table, navigator, name, screen),
      options: { title: tab },
    })),
  ]);
  return function Navigator() {
    return <Layout>{screens}</Layout>;
  };
}
