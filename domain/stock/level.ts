import { addQty } from '../money';

/** One change to an item's stock. A count's `qty` is the level; any other's is the difference. */
export interface StockMove {
  id: string;
  at: string;
  kind: 'count' | 'received' | 'sold' | 'returned';
  qty: number;
}

export interface StockLevel {
  qty: number;
  /** When the count that the level starts from was made. */
  countedAt?: string;
}

/** A level after one more movement. What happened before its count is already in it. */
export const applyMove = (level: StockLevel, move: StockMove): StockLevel =>
  level.countedAt && Date.parse(move.at) <= Date.parse(level.countedAt)
    ? level
    : { ...level, qty: addQty(level.qty, move.qty) };

/** The latest count plus the movements made after it, by their own time and not by arrival. */
export function stockLevel(moves: readonly StockMove[]): StockLevel {
  const [count] = moves
    .filter(move => move.kind === 'count')
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at) || (a.id < b.id ? 1 : -1));
  return moves
    .filter(move => move.kind !== 'count')
    .reduce(applyMove, count ? { qty: count.qty, countedAt: count.at } : { qty: 0 });
}
