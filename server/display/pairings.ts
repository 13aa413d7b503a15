import { randomInt, randomUUID } from 'node:crypto';
import { type PairedDisplay, PAIRING_MINUTES, type PairingCode } from '@baytill/domain';
import { hashToken, newToken, type Session } from '../auth/sessions';
import { inSeconds, NOW } from '../db/clock';
import type { Db } from '../db/tables';
import { HttpError } from '../http/errors';
import type { Services } from '../http/feature';
import { readShop } from '../sync/recordStore';

declare module '../db/tables' {
  interface Tables {
    /** One for each till. It has a code until a display trades that for a token. */
    displays: {
      id: string;
      device_id: string;
      shop_id: string;
      code_hash: string | null;
      code_expires_at: Date | null;
      token_hash: string | null;
      /** The view on its way between instances, as it can outgrow a bus message. */
      shown: string | null;
      /** The till's socket that sent it. */
      shown_by: string | null;
    };
  }
}

type WhichDisplay = { id?: string } & ({ device_id: string } | { token_hash: string });

export const displayTopic = (pairId: string) => `display:${pairId}`;

export async function unpair({ db, bus }: Services, which: WhichDisplay): Promise<void> {
  const ended = await db
    .deleteFrom('displays')
    .where(where => where.and(which))
    .returning('id')
    .executeTakeFirst();
  if (ended) {
    bus.publish(displayTopic(ended.id), 'unpaired');
  }
}

/** A till has one display, so a new code ends the pairing before it. */
export async function offerCode(services: Services, { deviceId, shopId }: Session): Promise<PairingCode> {
  const { db } = services;
  await unpair(services, { device_id: deviceId });
  await db.deleteFrom('displays').where('code_expires_at', '<', NOW).execute();
  const offer = { pairId: randomUUID(), code: String(randomInt(100_000_000)).padStart(8, '0') };
  await db
    .insertInto('displays')
    .values({
      id: offer.pairId,
      device_id: deviceId,
      shop_id: shopId,
      code_hash: hashToken(offer.code),
      code_expires_at: inSeconds(60 * PAIRING_MINUTES),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new HttpError(409, 'No code could be made. Try again.'));
  return offer;
}

/** A code works once. */
export async function redeemCode(db: Db, code: string): Promise<PairedDisplay> {
  const token = newToken();
  const { id, shop_id } = await db
    .updateTable('displays')
    .set({ code_hash: null, code_expires_at: null, token_hash: hashToken(token) })
    .where('code_hash', '=', hashToken(code))
    .where('code_expires_at', '>', NOW)
    .returning(['id', 'shop_id'])
    .executeTakeFirstOrThrow(() => new HttpError(401, 'That code is wrong or has expired.'));
  return { pairId: id, token, shopName: (await readShop(db, shop_id)).name };
}

export const findDisplay = (db: Db, which: WhichDisplay) =>
  db
    .selectFrom('displays')
    .select(['token_hash', 'shown'])
    .where(where => where.and(which))
    .executeTakeFirst();
