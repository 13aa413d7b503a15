import { NO_PASSKEYS_HERE } from '@baytill/domain';
import type { Config } from '../config';
import { HttpError } from '../http/errors';

/** Android names the app by its signing certificate, where iOS names the domain. */
const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** The domain that passkeys belong to, and who may speak for it. */
export function relyingParty({ PASSKEY_DOMAIN, ANDROID_CERT_FINGERPRINTS, CORS_ORIGINS }: Config) {
  if (!PASSKEY_DOMAIN) {
    throw new HttpError(404, NO_PASSKEYS_HERE);
  }
  return {
    expectedRPID: PASSKEY_DOMAIN,
    expectedOrigin: [`https://${PASSKEY_DOMAIN}`, ...ANDROID_CERT_FINGERPRINTS.map(androidOrigin), ...CORS_ORIGINS],
  };
}
