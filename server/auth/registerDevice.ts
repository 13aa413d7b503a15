import { createHash, randomUUID } from 'node:crypto';
import type { Db } from '../db/tables';

export interface DeviceClaim {
  id: string;
  installationId: string;
  name: string;
  address: string;
}

// No vowels, so a prefix spells no word, and nothing that reads as another character.
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';

function derivePrefix({ id, installationId }: DeviceClaim, attempt: number): string {
  const digest = createHash('sha256')
    .update(JSON.stringify([id, installationId, attempt]))
    .digest();
  return Array.from(digest.subarray(0, attempt < 10 ? 3 : 5), byte => ALPHABET[byte % ALPHABET.length]).join('');
}

/** An installation's row, made at its first sign-in with a prefix that no other in the shop has. */
export async function registerDevice(
  db: Db,
  shopId: string,
  claim: DeviceClaim,
): Promise<{ id: string; prefix: string }> {
  const identity = { shop_id: shopId, hardware_id: claim.id, installation_id: claim.installationId };
  const latest = { name: claim.name, address: claim.address };
  for (let attempt = 0; ; attempt++) {
    await db
      .insertInto('devices')
      .values({ id: randomUUID(), ...identity, ...latest, prefix: derivePrefix(claim, attempt) })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const device = await db
      .updateTable('devices')
      .set(latest)
      .where(where => where.and(identity))
      .returning(['id', 'prefix'])
      .executeTakeFirst();
    if (device) {
      return device;
    }
  }
}
