import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { YardEmpty } from '@/components/ui';
import type { ScreenEntry } from '@/lib/navigation/table';

type Load = ScreenEntry['load'];

// Elements, so that a navigator's own renders stop short of the screen.
const loaded = new Map<Load, ReactElement>();

export async function loadScreen(load: Load): Promise<ReactElement | undefined> {
  const { default: Screen } = await load();
  if (!loaded.has(load)) loaded.set(load, <Screen />);
  return loaded.get(load);
}

/** `React.lazy` would hold even a fetched screen back for 300 ms, and never retry a failed one. */
export function onDemand(load: Load): ComponentType {
  return function OnDemand() {
    const [screen, setScreen] = useState(loaded.get(load));
    const [hasFailed, setHasFailed] = useState(false);
    useEffect(() => {
      if (!screen && !hasFailed) loadScreen(load).then(setScreen, () => setHasFailed(true));
    }, [screen, hasFailed]);
    if (!hasFailed) return screen;
    return (
      <View role="main" className="flex-1 justify-center px-6">
        <YardEmpty
          icon="cloud-offline-outline"
          title="Connect to continue"
          message="This screen is not on the device yet."
          action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
        />
      </View>
    );
  };
}
