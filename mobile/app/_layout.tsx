import '../global.css';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigation } from '@/components/navigation/Navigation';
import { DataProvider } from '@/components/offline/DataProvider';
import { YardEmpty, YardToastHost } from '@/components/ui';
import { useCanShowText } from '@/lib/device/fonts';
import { NAVIGATORS, SCREENS } from './routes';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <View className="flex-1 justify-center bg-canvas px-6">
      <YardEmpty
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Everything that you saved is safe."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

export default function RootLayout(): ReactElement | null {
  if (!useCanShowText()) return null;
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={hideSplash}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <DataProvider>
          <Navigation navigators={NAVIGATORS} screens={SCREENS} />
        </DataProvider>
        <YardToastHost />
      </SafeAreaProvider>
    </ErrorBoundary>
  );
}
