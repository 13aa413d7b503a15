import type { ShopDevice } from '@baytill/domain';
import { sql } from 'kysely';
import { liveSessions, type Session } from '../auth/sessions';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';

const writeReport = prepared(
  'note sync',
  `update devices set (address, pending, failed, last_sync_at) = ($2, coalesce($3, pending), coalesce($4, failed), now())
  where id = $1
    and (address <> $2 or pending <> $3 or failed <> $4 or coalesce(last_sync_at < now() - interval '1 minute', true))`,
);

/** Writes only if the report differs from the last, or that one is a minute old. */
export async function noteSync(
  db: Db,
  deviceId: string,
  report: { address: string; pending?: number; failed?: number },
): Promise<void> {
  await writeReport(db, [deviceId, report.address, report.pending, report.failed]);
}

export async function listDevices(db: Db, { shopId, deviceId }: Session): Promise<ShopDevice[]> {
  const people = await liveSessions(db)
    .select(['device_id', 'user_id', 'name'])
    .distinct()
    .where('shop_id', '=', shopId)
    .orderBy('name')
    .execute();
  const devices = await db
    .selectFrom('devices')
    .select(['id', 'name', 'prefix', 'pending', 'failed', 'last_sync_at as lastSyncAt'])
    .where('shop_id', '=', shopId)
    .orderBy(sql`id <> ${deviceId}`)
    .orderBy('last_sync_at', order => order.desc().nullsLast())
    .execute();
  return devices.map(device => ({
    ...device,
    current: device.id === deviceId,
    lastSyncAt: device.lastSyncAt?.toISOString() ?? null,
    people: people.filter(person => person.device_id === device.id).map(person => person.name),
  }));
}
