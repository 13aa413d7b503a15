import type { Db } from '../db/tables';
import type { Services } from '../http/feature';
import { userWith, type Visitor } from './passcodes';

const DAY = 24 * 60;
const ASK_AGAIN = 'Ask for a new passcode. It will be a longer one.';

/**
 * What a try counts against:
 * - caller: the network address, or a device that the shop already knows
 * - pair: that caller with that account
 * - account: the account, counted apart for each known device, for the shop's own networks and for everyone else
 */
type Keys = Record<'caller' | 'pair' | 'account', string>;

// Narrowest first, so that one caller's refused tries never reach the account's count.
const RULES = {
  ask: [
    { by: 'pair', tries: 10, minutes: 15 },
    { by: 'caller', tries: 100, minutes: 15 },
  ],
  mail: [{ by: 'account', tries: 30, minutes: 15, advice: 'Enter the long passcode that we have e-mailed you.' }],
  guess: [
    { by: 'pair', tries: 15, minutes: 15 },
    { by: 'caller', tries: 100, minutes: 15 },
  ],
  shortGuess: [
    { by: 'pair', tries: 30, minutes: DAY, advice: ASK_AGAIN },
    { by: 'account', tries: 90, minutes: DAY, advice: ASK_AGAIN },
  ],
} as const;

type Step = keyof typeof RULES;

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
  const limitsOf = (step: Step) => limits.filter(limit => limit.step === step);

  return async (visitor: Visitor) => {
    const keys = await keysOf(db, visitor);
    return {
      /** Throws a 429 past a limit. */
      async spend(...steps: Step[]): Promise<void> {
        for (const limit of steps.flatMap(limitsOf)) {
          await limit.spend(keys[limit.by]);
        }
      },
      isSpent: async (step: Step) =>
        (await Promise.all(limitsOf(step).map(({ by, isSpent }) => isSpent(keys[by])))).includes(true),
      /** For a visitor who signs in, so that honest use never adds up. */
      forgive: (...steps: Step[]) =>
        Promise.all(steps.flatMap(limitsOf).map(({ by, reset, refund }) => (by === 'pair' ? reset : refund)(keys[by]))),
    };
  };
}
