import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { COLORS } from '@/constants/theme';
import { useSession } from '@/hooks/use-session';
import { afterPaint } from '@/lib/device/after-paint';
import { askForLastingStorage } from '@/lib/device/app-files';
import { connectRoutes, container, useWaitingSteps } from '@/lib/navigation/router';
import type { RouteTable } from '@/lib/navigation/table';
import { declareNavigator } from './navigators';
import { loadScreen } from './on-demand';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.canvas } };

function TakeSteps(): null {
  const { steps } = useWaitingSteps();
  useEffect(() => steps.splice(0).forEach((step) => step()), [steps]);
  return null;
}

/** Someone who is signed in may lose the signal at any moment, and must still reach every screen. */
function LoadAhead({ screens }: Pick<RouteTable, 'screens'>): null {
  const isSignedIn = useSession().status === 'signedIn';
  useEffect(() => {
    if (!isSignedIn) return;
    askForLastingStorage();
    afterPaint(() =>
      Promise.allSettled(Object.values(screens).map(({ load }) => loadScreen(load))),
    );
  }, [isSignedIn, screens]);
  return null;
}

export function Navigation(table: RouteTable): ReactElement {
  const [{ linking, Root }] = useState(() => ({
    linking: connectRoutes(table),
    Root: declareNavigator(table),
  }));
  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={hideSplash}
    >
      <Root />
      <TakeSteps />
      <LoadAhead screens={table.screens} />
    </NavigationContainer>
  );
}
