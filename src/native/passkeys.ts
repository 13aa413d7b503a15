import { Platform } from 'react-native';
import { Passkey, type PasskeyError } from 'react-native-passkey';
import { PASSKEY_ALREADY_HERE, type Passkeys } from '../devices/Passkeys';

const DEVICE_NOT_READY = 'Set a screen lock and turn on a password manager in the device’s settings, then try again.';
const NOT_LINKED = 'That did not work. This app may not be linked to the server’s passkey domain. Use a passcode.';

/** By the library's error codes. Its own messages are written for developers. */
const PROBLEMS: Record<string, string> = {
  CredentialAlreadyExists: PASSKEY_ALREADY_HERE,
  NoCredentials: 'This device has no Baytill passkey. Sign in with a passcode, then add one in Settings.',
  NoCreateOption: DEVICE_NOT_READY,
  NotSupported: 'This device cannot use passkeys. Sign in with a passcode.',
  // On Android this is WebAuthn's ConstraintError: the device cannot verify its user or keep a passkey.
  BadConfiguration: Platform.OS === 'android' ? DEVICE_NOT_READY : NOT_LINKED,
  RequestFailed: NOT_LINKED,
};

function closedOrFailed({ error }: PasskeyError): null {
  if (error === 'UserCancelled') {
    return null;
  }
  throw new Error(PROBLEMS[error] ?? 'The passkey did not work. Try again, or sign in with a passcode.');
}

export const passkeys: Passkeys = {
  create: offer => Passkey.create(offer).catch(closedOrFailed),
  sign: challenge => Passkey.get(challenge).catch(closedOrFailed),
};
