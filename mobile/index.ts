import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import RootLayout from './app/_layout';

void preventAutoHideAsync();
registerRootComponent(RootLayout);
