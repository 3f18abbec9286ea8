import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google server. configure() drops listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as connected; the outcome of a request then decides.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
