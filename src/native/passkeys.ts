import { Passkey, type PasskeyError } from 'react-native-passkey';
import { PASSKEY_ALREADY_HERE, type Passkeys } from '../devices/Passkeys';

/** By the library's error codes. Its own messages are written for developers. */
const PROBLEMS: Record<string, string> = {
  CredentialAlreadyExists: PASSKEY_ALREADY_HERE,
  NoCredentials: 'This device has no Baytill passkey. Sign in with a passcode, then add one in Settings.',
  NoCreateOption: 'Set a screen lock and turn on a password manager in the device’s settings, then try again.',
  NotSupported: 'This device cannot use passkeys. Sign in with a passcode.',
  BadConfiguration: 'This app is not linked to the server’s passkey domain. Sign in with a passcode.',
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
