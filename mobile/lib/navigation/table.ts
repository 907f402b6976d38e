import type { ParamListBase, PathConfigMap } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';

export interface LayoutProps {
  /** The navigator that the layout lies around. */
  children: ReactNode;
}

export interface ScreenEntry<Navigator = string> {
  /** The navigator that holds it. Left out, it is the stack of someone who is signed in. */
  in?: Navigator;
  /** Its title in a bar of tabs. */
  tab?: string;
  /** The names that may follow the `?` in its address. */
  query?: readonly string[];
  screen: ComponentType;
}

export interface NavigatorEntry extends Pick<ScreenEntry, 'in'> {
  kind: 'stack' | 'sections' | 'tabs';
  layout?: ComponentType<LayoutProps>;
  /** What its screens' addresses start with. The layout gets the parameters in it. */
  path?: string;
}

export interface RouteTable {
  navigators: Record<string, NavigatorEntry>;
  screens: Record<string, ScreenEntry>;
}

export const ROOT = 'root';

export const heldBy = <Entry extends Pick<ScreenEntry, 'in'>>(
  navigator: string,
  entries: Record<string, Entry>,
): [string, Entry][] =>
  Object.entries(entries).filter(([, entry]) => (entry.in ?? 'signedIn') === navigator);

/** The table, nested as React Navigation's linking wants it. */
export function pathsIn(table: RouteTable, navigator = ROOT): PathConfigMap<ParamListBase> {
  const shared = table.navigators[navigator]?.path ?? '';
  return Object.fromEntries([
    ...heldBy(navigator, table.navigators).map(([name, { path }]) => [
      name,
      { path, screens: pathsIn(table, name) },
    ]),
    ...heldBy(navigator, table.screens).map(([path]) => [
      path,
      path.slice(shared.length).replace(/^\//, ''),
    ]),
  ]);
}
