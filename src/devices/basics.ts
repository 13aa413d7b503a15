import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Network {
  /** The server's address, with no slash at the end. */
  serverAddress(): string;
  /** Only a hint to try again: requests decide whether we are offline. Returns the way to stop listening. */
  onChange(listener: () => void): () => void;
  /** A WebSocket to a path of the server. */
  openSocket(path: string): WebSocket;
}

export interface Clock {
  now(): number;
}

/** Holds one secret text. */
export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
}

export interface DeviceIdentity {
  id: string;
  name: string;
}

export interface Links {
  /** Opens a tel:, sms:, mailto: or web address in the phone's own app. */
  open(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface GradientProps {
  /** From the top left corner to the bottom right. */
  colours: readonly [string, string];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Shows and returns the device's own wall clock; callers translate to the shop's. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  locale: string;
  onChange(value: Date): void;
}
