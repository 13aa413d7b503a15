import type { NewPasskey, PasskeyAssertion, PasskeyChallenge, PasskeyOffer } from '@baytill/domain';

/** The phone's own passkey sheets. Each gives null if the person closes it, and otherwise fails in plain words. */
export interface Passkeys {
  create(offer: PasskeyOffer): Promise<NewPasskey | null>;
  sign(challenge: PasskeyChallenge): Promise<PasskeyAssertion | null>;
}

export const PASSKEY_ALREADY_HERE = 'This device already has a passkey for your account.';
