import type { ShopDevice } from '@baytill/domain';
import { sql } from 'kysely';
import { liveSessions, type Session } from '../auth/sessions';
import type { Db } from '../db/tables';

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
