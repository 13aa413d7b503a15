import { type Records, stockLedger, type StockMove } from '@baytill/domain';
import type { Reader } from '../Reader';

const SOURCES = { count: 'StockEntry', received: 'StockEntry', sold: 'Sale', returned: 'Refund' } as const;

/** The record that made a movement. It has the movement's id. */
export type MoveSource = Records[(typeof SOURCES)[StockMove['kind']]];

/** As many as a list draws before it is scrolled. */
const READ_AHEAD = 40;

export async function readSources(read: Reader, moves: readonly Pick<StockMove, 'id' | 'kind'>[]) {
  const found = await read.records(moves.map(({ id, kind }) => ({ entity: SOURCES[kind], id })));
  return new Map(found.map(({ record }) => [record.id, record as MoveSource]));
}

/** An item's movements, newest first, with the sources of the first few. */
export async function readMovements(read: Reader, itemId: string) {
  const moves = stockLedger((await read.lists('stock', [itemId]))[0]!);
  return { moves, sources: await readSources(read, moves.slice(0, READ_AHEAD)) };
}
