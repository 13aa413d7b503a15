import { randomBytes } from 'node:crypto';
import type { Devices } from '../../src/devices/Devices';
import { MemoryStore } from './MemoryStore';

/** A phone with no connection, held in memory. It lacks the parts that draw. */
export function memoryDevices(): Omit<Devices, 'camera' | 'Gradient' | 'DatePicker'> {
  const stores: Record<string, MemoryStore> = {};
  let secret: string | null = null;
  return {
    openStorage: name => (stores[name] ??= new MemoryStore()),
    network: {
      // No client can send to this scheme, so every request fails without touching a socket.
      serverAddress: () => 'offline://server',
      onChange: () => () => {},
      openSocket: () =>
        Object.assign(new EventTarget(), { readyState: 0, send() {}, close() {} }) as unknown as WebSocket,
    },
    clock: { now: () => Date.now() },
    keychain: {
      read: async () => secret,
      async write(next) {
        secret = next;
      },
    },
    identity: async () => ({ id: 'test', name: 'Test phone' }),
    randomBytes,
    links: { open: async () => {}, openSettings: async () => {} },
    crashes: { identify() {}, report() {} },
    printer: () => ({ print: async () => {} }),
    shareSheet: { shareText: async () => {}, download: () => Promise.reject(new Error('Offline')) },
    passkeys: { create: async () => null, sign: async () => null },
    openFolder: () => ({
      list: async () => [],
      adopt: async () => {},
      write: async () => {},
      read: async () => '',
      remove: async () => {},
      locate: async name => 'file:///' + name,
    }),
    photoPicker: { take: async () => [], choose: async () => [] },
    isTyping: () => false,
    keepAwake: () => () => {},
    filePicker: { pickSpreadsheet: async () => null },
  };
}
