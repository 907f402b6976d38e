import {
  CommonActions,
  createNavigationContainerRef,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { addEventListener, getInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { addressIn, toAddress, type Href, type Known, type Query } from './addresses';
import { claimResumption, takeInterruptedAddress } from './interruption';
import { actionFor, changesHalf, type Move } from './moves';
import { pathsIn, type RouteTable } from './table';

export const container = createNavigationContainerRef<ParamListBase>();

/** Steps wait for the next render, by when the navigators and forms that they meet are up to date. */
export const useWaitingSteps = create<{ steps: (() => void)[] }>(() => ({ steps: [] }));

function enqueue(step: () => void): void {
  // A photo that the resumed screen did not take up must not go to another machine.
  claimResumption();
  useWaitingSteps.setState(({ steps }) => ({ steps: [...steps, step] }));
}

// The table imports the screens and they import this module, so it is handed in.
let config: LinkingOptions<ParamListBase>['config'];

export const addressOf = (state: NavigationState): string => getPathFromState(state, config);

export function currentAddress(): string {
  const shown = container.isReady() && container.getRootState();
  return shown ? addressOf(shown) : '/';
}

export const pathnameOf = (address: string): string => address.replace(/\?.*/, '');

function show(move: Move, href: Href): void {
  const address = toAddress(href);
  const wanted = getStateFromPath(address, config);
  const shown = container.getRootState();
  if (!wanted || !shown) return;
  // React Navigation would reuse the screen in front, with its typed text, for another record.
  const isElsewhere = move === 'NAVIGATE' && pathnameOf(address) !== pathnameOf(addressOf(shown));
  const way = changesHalf(wanted, shown) ? 'POP_TO' : isElsewhere ? 'PUSH' : move;
  container.dispatch(actionFor(way, wanted, shown));
}

type Go = <const To extends Href>(href: To & Known<To>) => void;

const goBy =
  (move: Move): Go =>
  (href: Href) =>
    enqueue(() => show(move, href));

export const router = {
  push: goBy('PUSH'),
  replace: goBy('REPLACE'),
  /** As `push`, unless that screen is in front already. */
  navigate: goBy('NAVIGATE'),
  /** Changes the query of the screen in front. Undefined removes a name. */
  setParams: (query: Query): void =>
    enqueue(() => container.dispatch(CommonActions.setParams(query))),
};

/** Goes to a drawer section, closing whatever detail screens lie over it. */
export const openSection = goBy('POP_TO');

/** After a deep link there is nothing to go back to, so `fallback` takes the screen's place. */
export const goBack: Go = (fallback: Href) =>
  enqueue(() => (container.canGoBack() ? container.goBack() : show('REPLACE', fallback)));

/** Teaches the router the app's addresses, and gives the container its linking options. */
export function connectRoutes(table: RouteTable): LinkingOptions<ParamListBase> {
  config = { screens: pathsIn(table) };
  return {
    config,
    prefixes: [''],
    async getInitialURL() {
      // Under the scene life cycle, iOS leaves the link out of React Native's launch options.
      const link = Platform.OS === 'ios' ? getLinkingURL() : await getInitialURL();
      return toAddress(addressIn((await takeInterruptedAddress()) ?? link ?? '/'));
    },
    subscribe() {
      const links = addEventListener('url', ({ url }) => router.navigate(addressIn(url)));
      return () => links.remove();
    },
  };
}
