import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, TextInput } from 'react-native';
import type { Devices } from '../devices/Devices';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { filePicker } from './filePicker';
import { openFolder } from './folders';
import { identity } from './identity';
import { keepAwake } from './keepAwake';
import { keychain } from './keychain';
import { createNetwork } from './network';
import { passkeys } from './passkeys';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { shareSheet } from './shareSheet';
import { DatePicker, Gradient } from './views';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

export const nativeDevices = ({ serverUrl, sentryDsn }: { serverUrl: string; sentryDsn?: string }): Devices => ({
  openStorage: createAsyncStorage,
  network: createNetwork(serverUrl),
  clock: Date,
  keychain,
  identity,
  randomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
  links: { open: url => Linking.openURL(url), openSettings: () => Linking.openSettings() },
  crashes: createCrashReporter(sentryDsn),
  printer,
  camera,
  shareSheet,
  passkeys,
  openFolder,
  photoPicker,
  isTyping: () => Boolean(TextInput.State.currentlyFocusedInput()),
  keepAwake,
  filePicker,
  Gradient,
  DatePicker,
});
