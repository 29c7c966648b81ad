import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types';

export function createNetwork(apiUrl: string): Network {
  NetInfo.configure({
    // The default is a Google URL. Any answer, a 503 too, shows that the network works.
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true,
  });
  return {
    subscribe(listener) {
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      );
    },
  };
}
