import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from '../types';

export function createNetwork(apiUrl: string): Network {
  NetInfo.configure({
    // The default is a Google URL. Any answer, a 503 too, shows that the network works.
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true,
  });
  // iOS sends no network events to a suspended app, and fails a check that was in progress.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return {
    subscribe(listener) {
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      );
    },
  };
}
