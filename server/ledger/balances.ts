import { balanceMove } from '@baytill/domain';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import type { LedgerRow } from './rows';

declare module '../db/tables' {
  interface Tables {
    balances: ReturnType<typeof balanceMove> & {
      shop_id: string;
      customer_id: string;
      /** No row of the account is dated later. */
      last_day: string;
    };
  }
}

type Rows = LedgerRow<'account'>[];

export async function moveBalances(db: Db, shopId: string, removed: Rows, added: Rows): Promise<void> {
  const moves = (rows: Rows, sign: number) =>
    rows.map(({ scope, row }) => ({ ...balanceMove(row), id: scope, day: row.day, sign }));
  await sql`
    insert into balances as b
    select ${shopId}, id, sum(sign * owed), sum(sign * entries), sum(sign * deposits), max(day)
    from json_to_recordset(${JSON.stringify([...moves(removed, -1), ...moves(added, 1)])}::json)
      as move(id uuid, sign integer, owed bigint, entries integer, deposits integer, day text)
    group by id
    on conflict (shop_id, customer_id) do update set
      owed = b.owed + excluded.owed, entries = b.entries + excluded.entries,
      deposits = b.deposits + excluded.deposits, last_day = greatest(b.last_day, excluded.last_day)
  `.execute(db);
}
