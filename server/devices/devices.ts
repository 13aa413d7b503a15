import type { ShopDevice } from '@baytill/domain';
import { sql } from 'kysely';
import { liveSessions, type Session } from '../auth/sessions';
import type { Db } from '../db/tables';

/** Writes only if the report differs from the last, or that one is a minute old. */
export async function noteSync(
  db: Db,
  deviceId: string,
  report: { address: string; pending?: number; failed?: number },
): Promise<void> {
  const isOld = sql<boolean>`coalesce(last_sync_at < now() - interval '1 minute', true)`;
  await db
    .updateTable('devices')
    .set({ ...report, last_sync_at: sql`now()` })
    .where('id', '=', deviceId)
    .where(({ or, not, and }) => or([isOld, not(and(report))]))
    .execute();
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
