import NetInfo from '@react-native-community/netinfo';
import { API_URL } from './server-url';

// Left alone, NetInfo would test the connection against an outside host.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: async (response) => response.status === 200,
  useNativeReachability: false,
});

export const onNetworkChange = (listener: () => void): (() => void) =>
  NetInfo.addEventListener(listener);
