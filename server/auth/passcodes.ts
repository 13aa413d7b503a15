import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { PASSCODE_DIGITS } from '@baytill/domain';
import { sql } from 'kysely';
import { inSeconds, NOW } from '../db/clock';
import type { Db } from '../db/tables';
import type { Mailer } from '../mail/mailer';

const LIFE_MINUTES = 10;
const MOST_TRIES = 5;

/** Who is trying to sign in, and from where. */
export interface Visitor {
  email: string;
  address: string;
  installationId?: string;
}

// Six digits are few enough to need a slow hash.
const hashOf = async (passcode: string, salt: string) =>
  ((await promisify(scrypt)(passcode, salt, 32)) as Buffer).toString('hex');

export const userWith = (db: Db, email: string) =>
  db.selectFrom('users').where('email', '=', email).where('removed_at', 'is', null);

/**
 * - short: belongs to the installation that asked, or else to the network address,
 *   so that nobody else can replace it or use up its tries.
 * - long: works from anywhere, and has no tries to use up.
 * - spare: a long one for whoever could not be sent their own. An account has one at a time.
 */
export type PasscodeKind = 'short' | 'long' | 'spare';

export const isLong = (passcode: string) => passcode.length === PASSCODE_DIGITS.long;

/** Marked, so that nobody can claim a network address as their installation. */
const askerOf = (installationId: string) => `installation:${installationId}`;

function letterWith(passcode: string): string {
  const [shown, terms] = isLong(passcode)
    ? [passcode.match(/.{4}/g)!.join(' '), 'It is long because of many tries to sign in as you. It works once']
    : [passcode, 'It works once, on the device that asked for it,'];
  return `Your passcode is ${shown}\n\n${terms} and lasts ${LIFE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`;
}

/** Mails a new passcode, and does nothing for an unknown address. */
export async function mailPasscode(db: Db, mailer: Mailer, visitor: Visitor, kind: PasscodeKind): Promise<void> {
  const { email, address, installationId } = visitor;
  const user = await userWith(db, email).select('id').executeTakeFirst();
  if (!user) {
    return;
  }
  const length = PASSCODE_DIGITS[kind === 'short' ? 'short' : 'long'];
  const passcode = Array.from({ length }, () => randomInt(10)).join('');
  const salt = randomBytes(16).toString('hex');
  const fields = {
    salt,
    // A long one is found by its hash alone, so the address is its salt.
    hash: await hashOf(passcode, isLong(passcode) ? email : salt),
    tries: 0,
    expires_at: inSeconds(60 * LIFE_MINUTES),
  };
  const ownAsker = installationId ? askerOf(installationId) : address;
  await db.deleteFrom('passcodes').where('expires_at', '<', NOW).execute();
  const kept = await db
    .insertInto('passcodes')
    .values({ user_id: user.id, asker: kind === 'spare' ? 'anyone' : ownAsker, ...fields })
    .onConflict(conflict =>
      kind === 'spare' ? conflict.doNothing() : conflict.columns(['user_id', 'asker']).doUpdateSet(fields),
    )
    .returning('salt')
    .executeTakeFirst();
  if (kept) {
    await mailer.sendMail({ to: email, subject: 'Your Baytill passcode', text: letterWith(passcode) });
  }
}

/** Counts a try of the visitor's short passcode, and gives its salt while it has tries left. */
async function tryShort(db: Db, visitor: Required<Visitor>): Promise<string | undefined> {
  const theirs = db
    .selectFrom('passcodes')
    .select('salt')
    .where('user_id', 'in', userWith(db, visitor.email).select('id'))
    .where('asker', 'in', [askerOf(visitor.installationId), visitor.address])
    .orderBy(sql`asker = ${visitor.address}`)
    .limit(1);
  // The try is counted first, so that guesses sent together cannot outrun the count.
  const live = await db
    .updateTable('passcodes')
    .set({ tries: sql`tries + 1` })
    .where('salt', '=', theirs)
    .where('tries', '<', MOST_TRIES)
    .where('expires_at', '>', NOW)
    .returning('salt')
    .executeTakeFirst();
  return live?.salt;
}

/** The user whose passcode this is, or null. A right passcode is used up. */
export async function redeemPasscode(db: Db, visitor: Required<Visitor>, passcode: string): Promise<string | null> {
  const salt = isLong(passcode) ? visitor.email : await tryShort(db, visitor);
  // An unknown address takes as long as a known one.
  const used = await db
    .deleteFrom('passcodes')
    .where('hash', '=', await hashOf(passcode, salt ?? ''))
    .where('user_id', 'in', userWith(db, visitor.email).select('id'))
    .where('expires_at', '>', NOW)
    .returning('user_id')
    .executeTakeFirst();
  return used?.user_id ?? null;
}
