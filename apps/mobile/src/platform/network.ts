import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import equal from 'fast-deep-equal';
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
  // Android also reports every change of signal strength, and each announcement costs requests.
  let heard: NetworkState | undefined;
  addNetworkStateListener((state) => {
    if (!equal(state, heard) || online !== state.isConnected) announce(state);
    heard = state;
  });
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
