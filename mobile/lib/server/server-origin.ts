import Constants from 'expo-constants';

// Under Expo's dev server, the API runs on the computer that served the bundle.
const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const SERVER_ORIGIN: string =
  process.env.EXPO_PUBLIC_API_URL ||
  `http://${devHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
