import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { COLORS } from '@/constants/theme';
import { connectRoutes, container, useWaitingSteps } from '@/lib/navigation/router';
import type { RouteTable } from '@/lib/navigation/table';
import { declareNavigator } from './navigators';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.canvas } };

function TakeSteps(): null {
  const { steps } = useWaitingSteps();
  useEffect(() => steps.splice(0).forEach((step) => step()), [steps]);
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
    </NavigationContainer>
  );
}
