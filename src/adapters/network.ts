import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../shared/services/types';

/** Ignores `isInternetReachable`, because the server can be on a local network. An unknown state is online. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: NetworkMonitor = {
  subscribe(listener) {
    let isInitialStateNeeded = true;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateNeeded = false;
      listener(isConnected(state));
    });
    void getNetworkStateAsync()
      .then(isConnected, () => true)
      .then((isOnline) => {
        if (isInitialStateNeeded) listener(isOnline);
      });
    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};
