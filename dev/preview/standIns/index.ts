import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Devices } from '../../../src/devices/Devices';
import { scriptedCamera } from './camera';
import { filePicker } from './filePicker';
import { openFolder } from './folders';
import { switchedNetwork } from './network';
import { passkeys } from './passkeys';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { shareSheet } from './shareSheet';
import { DatePicker, Gradient } from './views';

/** A browser has no dialler or device settings, so the tool bar shows what a phone would open. */
async function showLink(url: string): Promise<void> {
  document.querySelector('#opened')!.textContent = url;
}

export const browserDevices = (): Devices => ({
  openStorage: createAsyncStorage,
  network: switchedNetwork(document.querySelector('#connection')!),
  clock: { now: () => Date.now() },
  keychain: {
    read: async () => localStorage.getItem('preview-keychain'),
    write: async secret => localStorage.setItem('preview-keychain', secret),
  },
  identity: async () => ({ id: 'browser-preview', name: innerWidth >= 768 ? 'Preview tablet' : 'Preview phone' }),
  randomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
  links: { open: showLink, openSettings: () => showLink('app-settings:') },
  // The browser's console already shows a crash, and the Sync screen a failure to sync.
  crashes: { identify() {}, report() {} },
  printer,
  camera: scriptedCamera(document.querySelector('#camera')!),
  shareSheet,
  passkeys,
  openFolder,
  photoPicker,
  isTyping: () => document.activeElement!.matches('input, textarea, select:open, :active, :focus-visible:not(select)'),
  keepAwake: () => () => {},
  filePicker,
  Gradient,
  DatePicker,
});
