import type { AccountRow } from '../indexes/tables';
import { sumOf } from '../money';
import { isOpenOrder } from '../orders/status';
import { type Change, recordsOf, type WorkOrder } from '../records';
import { compareText } from '../search';
import { daysBetween, shopDay } from '../time';
import { standingPayments } from './correct';

/** What is left of a sale on account, an adjustment, or money paid out to the customer. */
interface Debt {
  id: string;
  saleId?: string;
  orderId?: string;
  day: string;
  owed: number;
}

export interface Settlement {
  /** Oldest first. */
  debts: Debt[];
  credit: number;
  depositsHeld: number;
  /** The debts less the credit. */
  dues: number;
}

const isCharge = ({ kind, duplicate }: AccountRow) => (kind === 'sale' || kind === 'left_unpaid') && !duplicate;

const oldestFirst = (rows: readonly AccountRow[]) =>
  [...rows].sort((a, b) => compareText(a.day + a.at + a.id, b.day + b.at + b.id));

/** One debt for each sale, however many of its tenders went on account. */
function debtsOf(rows: readonly AccountRow[]): Debt[] {
  const debts = new Map<string, Debt>();
  for (const row of oldestFirst(rows)) {
    const { saleId, orderId }: Partial<AccountRow> = isCharge(row) ? row : { saleId: row.restoresSaleId };
    const id = saleId ?? row.id;
    const debt = debts.get(id) ?? { id, saleId, day: row.day, owed: 0 };
    debts.set(id, { ...debt, orderId: debt.orderId ?? orderId, owed: debt.owed + row.amount });
  }
  return [...debts.values()];
}

/** Returns what the debt had no need of. */
function payDown(debt: Debt | undefined, amount: number): number {
  if (!debt) {
    return amount;
  }
  const used = Math.min(debt.owed, amount);
  debt.owed -= used;
  return amount - used;
}

function ownDebt(debts: readonly Debt[], { kind, duplicate, orderId, saleId }: AccountRow): Debt | undefined {
  if (kind === 'deposit') {
    return debts.find(debt => debt.orderId === orderId);
  }
  return kind === 'refund' && !duplicate ? debts.find(debt => debt.saleId === saleId) : undefined;
}

/**
 * Works out which debts of one customer are still owed. A deposit, or a refund's
 * on-account part, settles its own sale first. All else settles the oldest debt.
 */
export function settleAccount(rows: readonly AccountRow[], openOrderIds: ReadonlySet<string>): Settlement {
  const isHeld = (row: AccountRow) => row.kind === 'deposit' && openOrderIds.has(row.orderId!);
  const standing = standingPayments(rows);
  const due = standing.filter(row => !isHeld(row));
  const debts = debtsOf(due.filter(row => row.amount > 0));
  const unassigned = sumOf(due, row => (row.amount < 0 ? payDown(ownDebt(debts, row), -row.amount) : 0));
  const credit = debts.reduce((left, debt) => payDown(debt, left), unassigned);
  return {
    debts: debts.filter(debt => debt.owed > 0),
    credit,
    depositsHeld: sumOf(standing.filter(isHeld), row => -row.amount),
    dues: sumOf(due, row => row.amount),
  };
}

/** When a closed order's deposit stopped being held. */
export const releasedAt = (order: WorkOrder) => order.timeline?.find(step => !isOpenOrder(step))?.at ?? order.updatedAt;

const wasOpenOn = (order: WorkOrder, day: string, timeZone: string) =>
  isOpenOrder(order) || shopDay(releasedAt(order), timeZone) > day;

/** The account as it stood at the end of a day. `orders` are those that its deposits name. */
export const settleAccountAsAt = (
  rows: readonly AccountRow[],
  orders: readonly WorkOrder[],
  day: string,
  timeZone: string,
) =>
  settleAccount(
    rows.filter(row => row.day <= day),
    new Set(orders.filter(order => wasOpenOn(order, day, timeZone)).map(order => order.id)),
  );

/** The same for many accounts, with one look-up of the orders that they name. */
export async function settleAccountsAsAt(
  accounts: readonly AccountRow[][],
  find: (refs: { entity: 'WorkOrder'; id: string }[]) => Promise<Change[]>,
  day: string,
  timeZone: string,
): Promise<Settlement[]> {
  const deposits = accounts.flat().filter(row => row.kind === 'deposit' && row.day <= day);
  const found = await find(deposits.map(row => ({ entity: 'WorkOrder', id: row.orderId! })));
  const orders = new Map(recordsOf(found, 'WorkOrder').map(order => [order.id, order]));
  const ordersOf = (rows: AccountRow[]) => rows.flatMap(row => orders.get(row.orderId ?? '') ?? []);
  return accounts.map(rows => settleAccountAsAt(rows, ordersOf(rows), day, timeZone));
}

/** What was owed at an instant. `orders` are those that the account's deposits name. */
export const duesAt = (rows: readonly AccountRow[], orders: readonly WorkOrder[], at: string) =>
  settleAccount(
    rows.filter(row => row.at <= at),
    new Set(orders.filter(order => isOpenOrder(order) || releasedAt(order) > at).map(order => order.id)),
  ).dues;

export const owedOnSale = ({ debts }: Settlement, saleId: string) =>
  debts.find(debt => debt.saleId === saleId)?.owed ?? 0;

/** How much of a sale was written off and so never paid, less what its refunds have taken back. */
export function writtenOffOnSale(
  rows: readonly AccountRow[],
  openOrderIds: ReadonlySet<string>,
  saleId: string,
): number {
  const history = oldestFirst(standingPayments(rows));
  function owedBefore(place: number): number {
    const invoicedLater = history.slice(place).flatMap(row => (isCharge(row) && row.orderId) || []);
    return owedOnSale(settleAccount(history.slice(0, place), new Set([...openOrderIds, ...invoicedLater])), saleId);
  }
  const left = sumOf([...history.entries()], ([place, row]) => {
    if (row.kind !== 'adjustment') {
      return 0;
    }
    if (row.amount < 0) {
      return owedBefore(place) - owedBefore(place + 1);
    }
    return row.restoresSaleId === saleId ? -row.amount : 0;
  });
  return Math.max(0, left);
}

export const AGE_NAMES = ['0–30 days', '31–60 days', '61–90 days', 'Over 90 days'] as const;
const AGE_LIMITS = [30, 60, 90, Infinity];

/** What is owed in each of `AGE_NAMES` on a day. */
export function ageDebts(debts: readonly Debt[], day: string): number[] {
  const ages = AGE_LIMITS.map(() => 0);
  for (const debt of debts) {
    const age = daysBetween(debt.day, day);
    ages[AGE_LIMITS.findIndex(limit => age <= limit)]! += debt.owed;
  }
  return ages;
}
