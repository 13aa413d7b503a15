import type { Network } from '../../../src/devices/basics';

const SAVED = 'preview-connection';

/**
 * The network, under the preview's switch. When it is cut, requests go to a path
 * whose sockets the preview's server drops, so they really fail. "Dead Wi-Fi" does
 * that without telling the app.
 */
export function switchedNetwork(control: HTMLSelectElement): Network {
  const listeners = new Set<() => void>();
  const sockets = new Set<WebSocket>();
  const serverAddress = () => `${location.origin}/${control.value === 'online' ? 'api' : 'cut'}`;

  control.value = localStorage.getItem(SAVED) ?? 'online';
  control.addEventListener('change', () => {
    const announced = [localStorage.getItem(SAVED), control.value].includes('offline');
    localStorage.setItem(SAVED, control.value);
    sockets.forEach(socket => socket.close());
    if (announced) {
      listeners.forEach(listener => listener());
    }
  });
  addEventListener('online', () => listeners.forEach(listener => listener()));

  return {
    serverAddress,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSocket(path) {
      const socket = new WebSocket(serverAddress().replace(/^http/, 'ws') + path);
      sockets.add(socket);
      socket.addEventListener('close', () => sockets.delete(socket));
      return socket;
    },
  };
}
