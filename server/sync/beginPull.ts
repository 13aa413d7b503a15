import { IS_LIVE } from '../auth/isLive';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';

/** Where a shop's records have got to. */
export interface Head {
  shopId: string;
  epoch: string;
  seq: number;
}

const begin = prepared<Head>(
  'begin pull',
  `with puller as (
    select device_id, shop_id from sessions join users on users.id = user_id where token_hash = $1 and ${IS_LIVE}
  ), noted as (
    update devices set (address, pending, failed, last_sync_at) = ($2, coalesce($3, pending), coalesce($4, failed), now())
    where id = (select device_id from puller)
      and (address <> $2 or pending <> $3 or failed <> $4 or coalesce(last_sync_at < now() - interval '1 minute', true))
  ) select id as "shopId", epoch, seq from shops where id = (select shop_id from puller)`,
);

/**
 * In one trip: gives nothing if the session has ended, and notes the device's report
 * if that differs from its last or the last is a minute old.
 */
export const beginPull = async (
  db: Db,
  tokenHash: string,
  { address, pending, failed }: { address: string; pending?: number; failed?: number },
): Promise<Head | undefined> => (await begin(db, [tokenHash, address, pending, failed]))[0];
