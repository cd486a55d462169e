import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import type { AppLifecycle, Connectivity } from '../device';

export function createConnectivity(lifecycle: AppLifecycle): Connectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  let networkType: string | null = null;

  // By default NetInfo polls a Google server for `isInternetReachable`, which the app does not read.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(state => {
    // `state.isConnected` is null while the network type is unknown.
    const isNowConnected = state.isConnected !== false;
    // A move between Wi-Fi and cellular breaks the open streams, although the phone stays connected.
    const hasTypeChanged = networkType !== null && state.type !== networkType;
    networkType = state.type;
    if (isNowConnected !== isConnected || hasTypeChanged) {
      isConnected = isNowConnected;
      listeners.forEach(listener => listener(isNowConnected));
    }
  });
  // iOS delivers no network events to an app in the background.
  lifecycle.subscribe(state => {
    if (state === 'active') {
      void refresh();
    }
  });

  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
