import type { ComponentType } from 'react';
import type { Clock, DatePickerProps, DeviceIdentity, GradientProps, Keychain, Links, Network } from './basics';
import type { Camera } from './Camera';
import type { CrashReporter } from './CrashReporter';
import type { FilePicker } from './FilePicker';
import type { Folder } from './Folder';
import type { KeyValueStore } from './KeyValueStore';
import type { Passkeys } from './Passkeys';
import type { PhotoPicker } from './PhotoPicker';
import type { PrinterAddress, ReceiptPrinter } from './ReceiptPrinter';
import type { ShareSheet } from './ShareSheet';

/** All that a phone provides. An entry point builds it and hands it to App. */
export interface Devices {
  openStorage(name: string): KeyValueStore;
  network: Network;
  clock: Clock;
  keychain: Keychain;
  identity(): Promise<DeviceIdentity>;
  randomBytes(count: number): Uint8Array;
  links: Links;
  crashes: CrashReporter;
  printer(address: PrinterAddress): ReceiptPrinter;
  camera: Camera;
  shareSheet: ShareSheet;
  passkeys: Passkeys;
  openFolder(name: string): Folder;
  photoPicker: PhotoPicker;
  /** Whether a field has the keyboard. While none has, a barcode scanner may. */
  isTyping(): boolean;
  /** Stops the screen from sleeping. Returns the way to let it sleep again. */
  keepAwake(): () => void;
  filePicker: FilePicker;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
