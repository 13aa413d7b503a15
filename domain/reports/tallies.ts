import type { Tally } from '../indexes/tables';
import type { ItemType, MoneyTender, TenderKind } from '../records';

/** The rows of "by tender", which sum to the total. */
export type TenderRow = TenderKind | 'deposit' | 'left_unpaid';

/** Money that moved without being a sale. */
export type ApartRow = 'dues' | 'deposits' | 'paidBack' | 'duplicates' | 'walkInDuplicates';

/** The rows with fixed keys in a day's or a shift's totals. */
export type FixedTallies = Partial<Record<ApartRow, Tally<MoneyTender>>> & {
  sales?: Tally<'count' | 'gross' | 'discounts' | 'taxInPrices'>;
  refunds?: Tally<'count' | 'total' | 'tax'>;
  /** Sales less refunds. */
  sold?: Tally<'net' | 'tax' | 'cost' | 'costedNet'>;
  /** Sales and refunds that the server marked as duplicates. */
  doubled?: Tally<'count'>;
  tenders?: Tally<TenderRow>;
  adjustments?: Tally<'added' | 'writtenOff'>;
  drawer?: Tally<'received' | 'change' | 'refunded' | 'pay_in' | 'pay_out'>;
  hours?: Tally;
  types?: Tally<ItemType>;
};

export type Tallies = FixedTallies & Record<string, Tally | undefined>;

type NamedKind = 'tax' | 'category' | 'item';

/** The prefix keeps a name such as "sales" or "__proto__" from meaning anything. */
export const namedKey = (kind: NamedKind, name: string) => `${kind}:${name}`;

export const namedTallies = (tallies: Tallies, kind: NamedKind) =>
  Object.entries<Tally | undefined>(tallies).flatMap(([key, tally = {}]) =>
    key.startsWith(namedKey(kind, '')) && Object.values(tally).some(Boolean)
      ? { name: key.slice(kind.length + 1), tally }
      : [],
  );

/** Adds `more` into `sum`, in place. */
export function addTallies(sum: Tallies, more: Tallies): Tallies {
  for (const [key, tally = {}] of Object.entries<Tally | undefined>(more)) {
    const row = (sum[key] ??= {});
    for (const field of Object.keys(tally)) {
      row[field] = (row[field] ?? 0) + (tally[field] ?? 0);
    }
  }
  return sum;
}
