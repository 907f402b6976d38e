import '../global.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigation } from '@/components/navigation/Navigation';
import { DataProvider } from '@/components/offline/DataProvider';
import { YardEmpty, YardToastHost } from '@/components/ui';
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
  const [hasFonts, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_800ExtraBold,
    ...Ionicons.font,
  });
  // A browser swaps a font in when it arrives; a phone does not.
  if (!hasFonts && !fontError && Platform.OS !== 'web') return null;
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
