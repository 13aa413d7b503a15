import { parseArgs } from 'node:util';
import type { z } from 'zod';
import { readDatabaseUrl } from '../config';
import { closeDatabase, openDatabase } from '../db/connect';
import type { Db } from '../db/tables';

export interface AdminCommand {
  usage: string;
  /** What it returns is printed as JSON. */
  run(args: string[]): Promise<unknown>;
}

/** Reads `--flag value` pairs by a schema with a key for each flag. */
export function readFlags<Schema extends z.ZodObject>(
  args: string[],
  schema: Schema,
  allowPositionals = false,
): { flags: z.output<Schema>; positionals: string[] } {
  const options = Object.fromEntries(Object.keys(schema.shape).map(flag => [flag, { type: 'string' as const }]));
  const { values, positionals } = parseArgs({ args, options, allowPositionals });
  const parsed = schema.safeParse(values, {
    error: issue => (issue.input === undefined ? 'It is missing.' : undefined),
  });
  if (!parsed.success) {
    throw new Error(parsed.error.issues.map(issue => `--${issue.path.join('.')}: ${issue.message}`).join('\n'));
  }
  return { flags: parsed.data, positionals };
}

export async function withDatabase<T>(work: (db: Db) => Promise<T>): Promise<T> {
  const db = await openDatabase(readDatabaseUrl(process.env));
  return work(db).finally(() => closeDatabase(db));
}
