import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from '../devices/basics';

export function createNetwork(serverUrl: string): Network {
  const address = serverUrl.replace(/\/+$/, '');
  // By default NetInfo probes a Google address, and expects 204.
  NetInfo.configure({
    reachabilityUrl: `${address}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  return {
    serverAddress: () => address,
    openSocket: path => new WebSocket(address.replace(/^http/, 'ws') + path),
    onChange(listener) {
      const stopNetInfo = NetInfo.addEventListener(() => listener());
      // Timers stand still while the app is suspended.
      const appState = AppState.addEventListener('change', state => state === 'active' && listener());
      return () => {
        stopNetInfo();
        appState.remove();
      };
    },
  };
}
