import type { Keychain } from '../devices/basics';

/** The session token of each person signed in on this device. Only the keychain stores them. */
export class TokenVault {
  private tokens: Record<string, string | undefined> = {};

  constructor(private readonly keychain: Keychain) {}

  async load(): Promise<void> {
    this.tokens = JSON.parse((await this.keychain.read()) ?? '{}');
  }

  get(userId: string | undefined): string | undefined {
    return userId && this.tokens[userId];
  }

  /** `undefined` forgets the token. */
  async set(userId: string, token: string | undefined): Promise<void> {
    this.tokens = { ...this.tokens, [userId]: token };
    await this.keychain.write(JSON.stringify(this.tokens));
  }
}
