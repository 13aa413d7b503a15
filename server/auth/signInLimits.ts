import type { Db } from '../db/tables';
import type { Services } from '../http/feature';
import { userWith, type Visitor } from './passcodes';

const DAY = 24 * 60;

/**
 * What a try counts against:
 * - caller: the network address, or a device that the shop already knows
 * - pair: that caller with that account
 * - account: the account, counted apart for each known device, for the shop's own networks and for everyone else
 */
type Keys = Record<'caller' | 'pair' | 'account', string>;

// Narrowest first, so that one caller's refused tries never reach the account's count.
const RULES = {
  passcode: [
    { by: 'pair', tries: 10, minutes: 15 },
    { by: 'caller', tries: 100, minutes: 15 },
    { by: 'account', tries: 30, minutes: 15 },
  ],
  guess: [
    { by: 'pair', tries: 15, minutes: 15 },
    { by: 'caller', tries: 100, minutes: 15 },
    { by: 'pair', tries: 30, minutes: DAY },
    { by: 'account', tries: 90, minutes: DAY },
  ],
} as const;

async function keysOf(db: Db, { email, address, installationId }: Visitor): Promise<Keys> {
  const devices = await userWith(db, email)
    .innerJoin('devices', 'devices.shop_id', 'users.shop_id')
    .select(['devices.id', 'installation_id', 'address'])
    .execute();
  const known = devices.find(device => device.installation_id === installationId);
  const caller = known?.id ?? address;
  const circle = known?.id ?? (devices.some(device => device.address === address) ? 'shop' : 'elsewhere');
  return { caller, pair: `${email} ${caller}`, account: `${email} ${circle}` };
}

export function createSignInLimits({ db, rateLimit }: Services) {
  const limits = Object.entries(RULES).flatMap(([step, rules]) =>
    rules.map(rule => ({ step, by: rule.by, ...rateLimit({ ...rule, name: `${step}-${rule.by}-${rule.minutes}` }) })),
  );
  return {
    /** Throws a 429 past a limit. Call what it returns if the visitor signs in, so that honest use never adds up. */
    async spend(step: keyof typeof RULES, visitor: Visitor): Promise<() => Promise<unknown>> {
      const keys = await keysOf(db, visitor);
      for (const limit of limits.filter(each => each.step === step)) {
        await limit.spend(keys[limit.by]);
      }
      return () => Promise.all(limits.map(({ by, reset, refund }) => (by === 'pair' ? reset : refund)(keys[by])));
    },
  };
}
