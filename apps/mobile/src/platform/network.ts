import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Network } from '@/client/ports';

export function createNetwork(): Network {
  const listeners = new Set<() => void>();
  let online = true;

  // A server on the local network can be reached with no internet, so only the connection counts.
  const note = (state: NetworkState) => (online = state.isConnected !== false);
  function announce(state: NetworkState) {
    note(state);
    for (const listener of [...listeners]) listener();
  }

  void getNetworkStateAsync().then(note);
  addNetworkStateListener(announce);
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void getNetworkStateAsync().then(announce);
  });

  return {
    isOnline: () => online,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
