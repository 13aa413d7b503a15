import { addQty } from '../money';
import { type Change, isFinishedSale } from '../records';
import type { StockMove } from '../stock/level';
import { type IndexEntry, putRow } from './tables';

/** How a record moves stock, by item. */
export function stockMoves({ entity, record }: Change): Map<string, StockMove> {
  const moves = new Map<string, StockMove>();
  if (entity === 'StockEntry') {
    moves.set(record.itemId, { id: record.id, at: record.createdAt, kind: record.kind, qty: record.qty });
  } else if (
    ((entity === 'Sale' && isFinishedSale(record)) || (entity === 'Refund' && record.restock)) &&
    !record.duplicateOf
  ) {
    const [kind, sign] = entity === 'Sale' ? (['sold', -1] as const) : (['returned', 1] as const);
    for (const { itemId, tracksStock, qty } of record.lines) {
      if (itemId && tracksStock) {
        moves.set(itemId, {
          id: record.id,
          at: record.createdAt,
          kind,
          qty: addQty(moves.get(itemId)?.qty ?? 0, sign * qty),
        });
      }
    }
  }
  return moves;
}

export const stockEntries = (change: Change): IndexEntry[] =>
  [...stockMoves(change)].map(([itemId, move]) => putRow('stock', itemId, move.id, move));
