import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import type { NewPasskey, PasskeyAssertion, PasskeyChallenge, PasskeyOffer } from '@baytill/domain';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import type { ApiClient } from './testBackend';

export const PASSKEY_DOMAIN = 'baytill.test';
export const PASSKEY_SETTINGS = {
  PASSKEY_DOMAIN,
  APPLE_TEAM_ID: 'A1B2C3D4E5',
  ANDROID_CERT_FINGERPRINTS: Array(32).fill('fb').join(':'),
};

const [PRESENT, VERIFIED, HAS_KEY] = [1, 4, 64];

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const cbor = (...entries) => Buffer.from(isoCBOR.encode(new Map(entries)));
const header = (domain: string, flags: number) => Buffer.concat([sha256(domain), Buffer.from([flags, 0, 0, 0, 0])]);

/** A passkey as a phone keeps it. Like a phone's, its counter stays at 0, so only the challenge stops a replay. */
export class TestPasskey {
  private readonly rawId = randomBytes(16);
  private readonly id = this.rawId.toString('base64url');
  private readonly keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor(public origin = `https://${PASSKEY_DOMAIN}`) {}

  create({ challenge, rp }: PasskeyOffer): NewPasskey {
    const { x, y } = this.keys.publicKey.export({ format: 'jwk' });
    const bytes = (text: string) => Uint8Array.from(Buffer.from(text, 'base64url'));
    const coseKey = cbor([1, 2], [3, -7], [-1, 1], [-2, bytes(x)], [-3, bytes(y)]);
    const named = [Buffer.alloc(16), Buffer.from([0, this.rawId.length]), this.rawId];
    const authData = Uint8Array.from(Buffer.concat([header(rp.id, PRESENT + VERIFIED + HAS_KEY), ...named, coseKey]));
    return {
      id: this.id,
      response: {
        clientDataJSON: this.clientData('webauthn.create', challenge).toString('base64url'),
        attestationObject: cbor(['fmt', 'none'], ['attStmt', new Map()], ['authData', authData]).toString('base64url'),
      },
    };
  }

  sign({ challenge, rpId }: PasskeyChallenge, { verified = true } = {}): PasskeyAssertion {
    const authData = header(rpId, PRESENT + (verified ? VERIFIED : 0));
    const clientData = this.clientData('webauthn.get', challenge);
    const signature = sign('sha256', Buffer.concat([authData, sha256(clientData)]), this.keys.privateKey);
    return {
      id: this.id,
      response: {
        clientDataJSON: clientData.toString('base64url'),
        authenticatorData: authData.toString('base64url'),
        signature: signature.toString('base64url'),
      },
    };
  }

  async addTo({ call }: ApiClient) {
    return call('/passkeys', this.create((await call('/passkeys/options', {})).body));
  }

  private clientData(type: string, challenge: string): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }
}
