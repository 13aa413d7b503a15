import { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import type { Db } from './tables';

/** The pool behind each `Db` that is not a transaction. Kysely cannot name a statement, and pg can. */
export const pools = new WeakMap<Db, Pool>();

/**
 * A statement that each connection parses and plans once, for those that every push or pull runs.
 * Read a list parameter as `(select $1::uuid[])`: PostgreSQL plans again for as long as it can see the length.
 */
export const prepared =
  <Row>(name: string, text: string) =>
  async (db: Db, values: unknown[]): Promise<Row[]> => {
    const result = pools.get(db)?.query({ name, text, values }) ?? db.executeQuery(CompiledQuery.raw(text, values));
    return (await result).rows;
  };
