import '../global.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { Slot, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { DataProvider } from '@/components/offline/DataProvider';
import { YardEmpty, YardToastHost } from '@/components/ui';
import { COLORS } from '@/constants/theme';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.canvas } };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View className="flex-1 justify-center bg-canvas px-6">
      <YardEmpty
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Everything that you saved is safe."
        action={{ label: 'Try again', onPress: retry }}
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
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <DataProvider>
        <Slot />
      </DataProvider>
      <YardToastHost />
    </ThemeProvider>
  );
}
