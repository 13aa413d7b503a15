import {
  countStock as recordCount,
  type Item,
  receiveStock,
  type StockEntry,
  stockLevel,
  stockMoves,
} from '@baytill/domain';
import type { Garage } from './Garage';
import { AISLES } from './priceList';

const SHELVES = Object.values(AISLES)
  .flatMap(aisle => Object.entries(aisle.items))
  .flatMap(([name, { shelf }]) => (shelf ? { name, shelf } : []));

export const enterStock = (garage: Garage, item: Item, kind: StockEntry['kind'], qty: number) =>
  garage.as('owner', ctx => (kind === 'count' ? recordCount : receiveStock)(ctx, [{ itemId: item.id, qty }]));

export const countStock = (garage: Garage, counts = SHELVES) =>
  counts.forEach(({ name, shelf }) => enterStock(garage, garage.named('Item', name), 'count', shelf));

/** Fills every shelf that is half empty. */
export function takeDelivery(garage: Garage): void {
  const moves = garage.script.changes.map(stockMoves).filter(({ size }) => size > 0);
  for (const { name, shelf } of SHELVES) {
    const item = garage.named('Item', name);
    const { qty } = stockLevel(moves.flatMap(byItem => byItem.get(item.id) ?? []));
    if (qty <= shelf / 2) {
      enterStock(garage, item, 'received', Math.floor(shelf - qty));
    }
  }
}
