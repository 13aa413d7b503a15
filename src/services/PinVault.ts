import { type Account, pinWaitSeconds } from '@baytill/domain';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { Devices } from '../devices/Devices';
import type { TokenVault } from './TokenVault';

declare const performance: { now(): number };

/** The PINs' place in the keychain, beside the tokens. */
const ENTRY = 'pins';

// Hermes has no JIT, so a higher cost would hold up the queue at the counter.
const COST = { N: 2 ** 8, r: 8, p: 1 };

const hashOf = async (pin: string, salt: string) => bytesToHex(await scryptAsync(pin, salt, COST));

interface PinHolder {
  account: Account;
  salt: string;
  hash: string;
  wrongTries: number;
}

/**
 * The PIN of each person who shares this device. The wait after wrong tries is measured
 * in the app's running time, so setting the clock does nothing and a restart begins it again.
 */
export class PinVault {
  private readonly startedAt = performance.now();
  private readonly triedAt: Record<string, number> = {};

  constructor(
    private readonly tokens: TokenVault,
    private readonly randomBytes: Devices['randomBytes'],
  ) {}

  /** Those who have a PIN and a session. */
  people(): Account[] {
    return Object.values(this.holders()).flatMap(({ account }) => (this.tokens.get(account.id) ? account : []));
  }

  async set(account: Account, pin: string): Promise<void> {
    const salt = bytesToHex(this.randomBytes(16));
    await this.keep(account.id, { account, salt, hash: await hashOf(pin, salt), wrongTries: 0 });
  }

  async forget(userId: string): Promise<void> {
    if (userId in this.holders()) {
      await this.keep(userId, undefined);
    }
  }

  secondsToWait(userId: string): number {
    const waited = (performance.now() - (this.triedAt[userId] ?? this.startedAt)) / 1000;
    return Math.max(0, Math.ceil(pinWaitSeconds(this.holders()[userId]?.wrongTries ?? 0) - waited));
  }

  /** During a wait, even the right PIN is refused. */
  async check(userId: string, pin: string): Promise<boolean> {
    const holder = this.holders()[userId];
    if (!holder || this.secondsToWait(userId) > 0) {
      return false;
    }
    // Counted first, so that closing the app at the right moment gives no free try.
    this.triedAt[userId] = performance.now();
    await this.keep(userId, { ...holder, wrongTries: holder.wrongTries + 1 });
    const right = (await hashOf(pin, holder.salt)) === this.holders()[userId]?.hash;
    if (right) {
      await this.keep(userId, { ...holder, wrongTries: 0 });
    }
    return right;
  }

  private holders(): Record<string, PinHolder> {
    return JSON.parse(this.tokens.get(ENTRY) ?? '{}');
  }

  private keep(userId: string, holder: PinHolder | undefined): Promise<void> {
    return this.tokens.set(ENTRY, JSON.stringify({ ...this.holders(), [userId]: holder }));
  }
}
