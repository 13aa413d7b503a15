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
const applyMove = (level: StockLevel, move: StockMove): StockLevel =>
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

/** A movement of the item that `scope` names. */
export interface ItemMove {
  scope: string;
  row: StockMove;
}

interface StockBefore {
  levelOf(itemId: string): StockLevel;
  /** One list for each item. */
  readMoves(itemIds: string[]): Promise<StockMove[][]>;
}

/** The levels that these movements change. A sale only steps one. A count, or a movement taken back, needs the item's history. */
export async function levelsAfter(removed: ItemMove[], added: ItemMove[], { levelOf, readMoves }: StockBefore) {
  const itemIds = [
    ...new Set([...removed, ...added.filter(({ row }) => row.kind === 'count')].map(({ scope }) => scope)),
  ];
  const stored = await readMoves(itemIds);
  const histories = new Map(itemIds.map((id, index) => [id, new Map(stored[index]!.map(move => [move.id, move]))]));
  const levels = new Map<string, StockLevel>();
  for (const { scope, row } of removed) {
    histories.get(scope)!.delete(row.id);
  }
  for (const { scope, row } of added) {
    if (!histories.get(scope)?.set(row.id, row)) {
      levels.set(scope, applyMove(levels.get(scope) ?? levelOf(scope), row));
    }
  }
  histories.forEach((history, itemId) => levels.set(itemId, stockLevel([...history.values()])));
  return levels;
}

/** An item's movements, newest first, each with the level that it left and by how much it changed that. */
export function stockLedger(moves: readonly StockMove[]) {
  const isCount = (move: StockMove) => Number(move.kind === 'count');
  let level = 0;
  return moves
    .map(move => ({ move, time: Date.parse(move.at) }))
    .sort((a, b) => a.time - b.time || isCount(a.move) - isCount(b.move) || (a.move.id < b.move.id ? -1 : 1))
    .map(({ move }) => {
      const change = isCount(move) ? addQty(move.qty, -level) : move.qty;
      level = addQty(level, change);
      return { ...move, change, level };
    })
    .reverse();
}

export type LedgerMove = ReturnType<typeof stockLedger>[number];
