import { type Change, type DayRange, type Entity, recordsOf, type StatementBill } from '@baytill/domain';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { findRecords } from '../sync/recordStore';

type Id = string | null | undefined;

/** One shop's records, by the ways that documents look for them. */
export function shopFiles(db: Db, shopId: string) {
  const many = async <E extends Entity>(entity: E, ids: readonly Id[]) =>
    recordsOf(await findRecords(db, shopId, { refs: ids.flatMap(id => (id ? { entity, id } : [])) }), entity);

  return {
    many,
    one: async <E extends Entity>(entity: E, id: Id) => (await many(entity, [id]))[0],
    /** An order's lines, and a sale's refunds. */
    linkedTo: (ids: readonly string[]) => findRecords(db, shopId, { links: ids }),
    /** A customer's open orders, and all that moves their balance. */
    accountOf: (id: Id) => findRecords(db, shopId, { customerIds: id ? [id] : [] }),

    /** A sale's payments, and a vehicle's orders and the vehicles merged into it. */
    async childrenOf(ids: readonly string[]): Promise<Change[]> {
      const { rows } = await sql<Change>`
        select entity, body as record from records
        where shop_id = ${shopId} and parent_id = any(${ids}::uuid[]) order by seq
      `.execute(db);
      return rows;
    },

    /** A customer's sales and refunds, without their lines. A ticket has no number, and is left out. */
    async billsOf(customerId: string, { from, to }: DayRange, limit: number): Promise<StatementBill[]> {
      const { rows } = await sql<{ bill: StatementBill }>`
        select body::jsonb - 'lines' || jsonb_build_object('entity', entity) as bill from records
        where shop_id = ${shopId} and parent_id = ${customerId} and entity in ('Sale', 'Refund')
          and body ->> 'number' is not null and day between ${from} and ${to}
        limit ${limit}
      `.execute(db);
      return rows.map(row => row.bill);
    },
  };
}

export type ShopFiles = ReturnType<typeof shopFiles>;
