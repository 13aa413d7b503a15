import { sumOf } from '../money';
import type { ItemType } from '../records';
import type { TaxAtRate } from '../sales/bill';
import { compareText } from '../search';
import { type Figure, type Takings, takingsOf, withoutZeros } from './takings';
import { addTallies, namedTallies, type Tallies } from './tallies';

interface Margin {
  /** The net of the lines whose item had a cost. */
  costedNet: number;
  cost: number;
  margin: number;
  uncostedNet: number;
}

export interface Report extends Takings {
  /** Net before refunds, over the number of sales. */
  averageSale: number;
  taxByRate: TaxAtRate[];
  byCategory: Figure[];
  byType: Figure[];
  /** Absent where nothing sold had a cost. */
  margin?: Margin;
  /** Net in each hour of the shop's clock. */
  byHour: number[];
  /** Net on each day, in the order given. */
  byDay: number[];
}

const TYPE_GROUPS: Record<string, ItemType[]> = {
  'Labour and services': ['labour', 'service'],
  'Parts and accessories': ['part', 'accessory'],
};

const largestFirst = <T extends Figure>(figures: T[]) =>
  figures.sort((a, b) => b.amount - a.amount || compareText(a.label, b.label));

const ratesOf = (tallies: Tallies): TaxAtRate[] =>
  namedTallies(tallies, 'tax')
    .map(({ name, tally: { net = 0, tax = 0 } }) => ({
      name: name.slice(name.indexOf(' ') + 1),
      rateBp: parseFloat(name),
      net,
      tax,
    }))
    .sort((a, b) => b.rateBp - a.rateBp || compareText(a.name, b.name));

/** The report of some days, from their tables in the `dayTotals` index. */
export function reportOf(days: readonly Tallies[]): Report {
  const tallies = days.reduce(addTallies, {});
  const takings = takingsOf(tallies);
  const { cost = 0, costedNet = 0 } = tallies.sold ?? {};
  return {
    ...takings,
    averageSale: Math.round((takings.gross - takings.discounts - takings.taxInPrices) / (takings.saleCount || 1)),
    taxByRate: ratesOf(tallies),
    byCategory: largestFirst(
      namedTallies(tallies, 'category').map(({ name, tally }) => ({
        label: name || 'No category',
        amount: tally.net ?? 0,
      })),
    ),
    byType: withoutZeros(
      Object.entries(TYPE_GROUPS).map(([label, types]) => ({
        label,
        amount: sumOf(types, type => tallies.types?.[type] ?? 0),
      })),
    ),
    margin:
      cost || costedNet
        ? { costedNet, cost, margin: costedNet - cost, uncostedNet: takings.net - costedNet }
        : undefined,
    byHour: Array.from({ length: 24 }, (_, hour) => tallies.hours?.[hour] ?? 0),
    byDay: days.map(day => day.sold?.net ?? 0),
  };
}

/** The best sellers by net, from the sum of some tables in the `dayItems` index. */
export const topItems = (items: Tallies, most: number): (Figure & { qty: number })[] =>
  largestFirst(
    namedTallies(items, 'item').map(({ name, tally: { net = 0, qty = 0 } }) => ({
      label: name,
      amount: net,
      qty: qty / 1000,
    })),
  ).slice(0, most);
