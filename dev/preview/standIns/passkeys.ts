import { PASSKEY_ALREADY_HERE, type Passkeys } from '../../../src/devices/Passkeys';

const answerOf = <Answer>(sheet: Promise<Credential | null>) =>
  sheet.then(
    credential => (credential as PublicKeyCredential).toJSON() as Answer,
    (error: DOMException) => {
      // A browser does not say whether its sheet was closed or had no passkey to offer.
      if (error.name === 'NotAllowedError') {
        return null;
      }
      throw error.name === 'InvalidStateError' ? new Error(PASSKEY_ALREADY_HERE) : error;
    },
  );

export const passkeys: Passkeys = {
  create: offer =>
    answerOf(navigator.credentials.create({ publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(offer) })),
  sign: challenge =>
    answerOf(navigator.credentials.get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(challenge) })),
};
