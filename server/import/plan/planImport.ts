import { randomUUID } from 'node:crypto';
import { type CommandContext, type ImportChoices, type ImportKind, shopDay } from '@baytill/domain';
import type { Session } from '../../auth/sessions';
import type { Db } from '../../db/tables';
import { readShop } from '../../sync/recordStore';
import { readApart } from '../read/readApart';
import { Plan } from './Plan';
import { planCustomers } from './planCustomers';
import { planItems } from './planItems';

/** Reads a file and compares it with the shop. It stores nothing and takes no lock. */
export async function planImport(
  db: Db,
  { shopId, userId, userName, role }: Omit<Session, 'deviceId'>,
  { kind, bytes, columns, recount = false }: ImportChoices & { kind: ImportKind; bytes: Buffer },
): Promise<Plan> {
  const shop = await readShop(db, shopId);
  const now = new Date().toISOString();
  // An import numbers nothing and comes from no till.
  const ctx = {
    now,
    day: shopDay(now, shop.timeZone),
    shop,
    author: { id: userId, name: userName, role },
    newId: (): string => randomUUID(),
  } as CommandContext;
  const { locale, currencyDigits } = shop;
  const plan = new Plan(ctx, await readApart({ kind, bytes, columns, locale, currencyDigits }));
  await (kind === 'items' ? planItems(db, plan, recount) : planCustomers(db, plan));
  return plan;
}
