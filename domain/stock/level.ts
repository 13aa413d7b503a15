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

/** An item's movements, newest first, each with the level that it left and by how much it changed that. */
export function stockLedger(moves: readonly StockMove[]) {
  const isCount = (move: StockMove) => Number(move.kind === 'count');
  let level = 0;
  return [...moves]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at) || isCount(a) - isCount(b) || (a.id < b.id ? -1 : 1))
    .map(move => {
      const change = isCount(move) ? addQty(move.qty, -level) : move.qty;
      level = addQty(level, change);
      return { ...move, change, level };
    })
    .reverse();
}

export type LedgerMove = ReturnType<typeof stockLedger>[number];
