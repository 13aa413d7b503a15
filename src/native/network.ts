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
  // NetInfo calls each new listener at once, which would restart a socket that has only just opened.
  const listeners = new Set<() => void>();
  const changed = () => listeners.forEach(listener => listener());
  NetInfo.addEventListener(changed);
  // Timers stand still while the app is suspended, and its sockets die.
  AppState.addEventListener('change', state => state === 'active' && changed());
  return {
    serverAddress: () => address,
    openSocket: path => new WebSocket(address.replace(/^http/, 'ws') + path),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
