import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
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
 * Mails a new passcode, and does nothing for an unknown address. It belongs to
 * the installation that asked, or else to the network address, so that nobody
 * else can replace it or use up its tries.
 */
export async function mailPasscode(db: Db, mailer: Mailer, { email, address, installationId }: Visitor): Promise<void> {
  const user = await userWith(db, email).select('id').executeTakeFirst();
  if (!user) {
    return;
  }
  const passcode = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16).toString('hex');
  const fields = {
    salt,
    hash: await hashOf(passcode, salt),
    tries: 0,
    expires_at: inSeconds(60 * LIFE_MINUTES),
  };
  await db.deleteFrom('passcodes').where('expires_at', '<', NOW).execute();
  await db
    .insertInto('passcodes')
    .values({ user_id: user.id, asker: installationId ? askerOf(installationId) : address, ...fields })
    .onConflict(conflict => conflict.columns(['user_id', 'asker']).doUpdateSet(fields))
    .execute();
  await mailer.sendMail({
    to: email,
    subject: 'Your Baytill passcode',
    text: `Your passcode is ${passcode}\n\nIt works once, on the device that asked for it, and lasts ${LIFE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
  });
}

/** Marked, so that nobody can claim a network address as their installation. */
const askerOf = (installationId: string) => `installation:${installationId}`;

/** The user whose passcode this is, or null. A right passcode is used up. */
export async function redeemPasscode(db: Db, visitor: Required<Visitor>, passcode: string): Promise<string | null> {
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
  // An unknown address takes as long as a known one.
  const used = await db
    .deleteFrom('passcodes')
    .where('hash', '=', await hashOf(passcode, live?.salt ?? ''))
    .returning('user_id')
    .executeTakeFirst();
  return used?.user_id ?? null;
}
