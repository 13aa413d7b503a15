import { ageDebts, releasedAt, settleAccountAsAt, standingPayments } from '../dues';
import type { AccountRow } from '../indexes';
import { showNumber } from '../numbering';
import { isOpenOrder } from '../orders';
import { known } from '../phrases';
import { type Sale, TENDER_NAMES, type WorkOrder } from '../records';
import { compareText } from '../search';
import { addDays, type DayRange, shopDay } from '../time';
import { normalisePlate } from '../vehicles';

/** As much of a finished sale or a refund as a statement shows. */
export type StatementBill = { entity: 'Sale' | 'Refund' } & Pick<
  Sale,
  'id' | 'prefix' | 'number' | 'day' | 'createdAt' | 'total' | 'plate' | 'customerReference' | 'duplicateOf'
>;

interface Account {
  rows: readonly AccountRow[];
  /** Those that its deposits name. */
  orders: readonly WorkOrder[];
  /** At least those of the period. */
  bills: readonly StatementBill[];
}

export interface StatementEntry {
  id: string;
  /** The kind of receipt that has this id, if one does. */
  receipt?: 'sale' | 'refund' | 'dues' | 'deposit';
  day: string;
  at: string;
  title: string;
  plate?: string;
  notes: string[];
  /** An invoice paid on the spot has both. So has a refund that went back as money. */
  charge: number;
  credit: number;
  balance: number;
}

type Movement = Omit<StatementEntry, 'balance'>;

function billOf({ kind, duplicate, saleId, refundId }: AccountRow): string | undefined {
  return duplicate ? undefined : kind === 'refund' ? refundId : saleId;
}

function billMovement(bill: StatementBill, onAccount: number): Movement {
  const { id, day, total } = bill;
  const head = { id, day, at: bill.createdAt, plate: bill.plate?.toUpperCase() };
  if (bill.entity === 'Refund') {
    const charge = total + onAccount;
    const notes = known(charge > 0 && (onAccount === 0 ? 'Paid back' : 'Part paid back'));
    return { ...head, receipt: 'refund', title: `Refund ${showNumber(bill)}`, notes, charge, credit: total };
  }
  const credit = total - onAccount;
  const notes = known(
    bill.customerReference && `Your reference ${bill.customerReference}`,
    credit > 0 && (onAccount === 0 ? 'Paid at the time' : 'Part paid at the time'),
  );
  return { ...head, receipt: 'sale', title: `Invoice ${showNumber(bill)}`, notes, charge: total, credit };
}

const ADJUSTMENT = 'Adjustment';

function titleOf({ kind, amount }: AccountRow): string {
  if (kind === 'adjustment') {
    return ADJUSTMENT;
  }
  return amount > 0 ? 'Paid back' : kind === 'deposit' ? 'Deposit' : 'Payment';
}

const rowMovement = (row: AccountRow, order?: WorkOrder): Movement => ({
  id: row.id,
  receipt: row.kind === 'dues' || row.kind === 'deposit' ? row.kind : undefined,
  day: row.day,
  at: row.at,
  title: titleOf(row),
  notes: known(row.tender && TENDER_NAMES[row.tender], order && `Work order ${showNumber(order)}`),
  charge: Math.max(0, row.amount),
  credit: Math.max(0, -row.amount),
});

/** A deposit stays out of dues while its order is open, so it counts from the day that the order closes. */
function asCounted(row: AccountRow, order: WorkOrder | undefined, timeZone: string): AccountRow[] {
  if (!order || isOpenOrder(order)) {
    return order ? [] : [row];
  }
  const at = releasedAt(order);
  const day = shopDay(at, timeZone);
  return [day < row.day ? row : { ...row, day, at }];
}

function movementsIn({ from, to }: DayRange, account: Account, timeZone: string): Movement[] {
  const inPeriod = ({ day }: { day: string }) => from <= day && day <= to;
  const orders = new Map(account.orders.map(order => [order.id, order]));
  const heldFor = (row: AccountRow) => (row.kind === 'deposit' ? orders.get(row.orderId!) : undefined);
  const rows = standingPayments(account.rows).flatMap(row => asCounted(row, heldFor(row), timeZone));
  const bills = account.bills.filter(bill => inPeriod(bill) && !bill.duplicateOf);
  const onAccount = new Map<string | undefined, number>(bills.map(bill => [bill.id, 0]));
  const others: Movement[] = [];
  for (const row of rows.filter(inPeriod)) {
    const soFar = onAccount.get(billOf(row));
    if (soFar === undefined) {
      others.push(rowMovement(row, heldFor(row)));
    } else {
      onAccount.set(billOf(row), soFar + row.amount);
    }
  }
  // At one instant, an invoice comes before the deposit that it uses.
  const turn = ({ day, at, receipt, id }: Movement) => `${day}${at}${receipt === 'sale' ? 0 : 1}${id}`;
  return [...bills.map(bill => billMovement(bill, onAccount.get(bill.id)!)), ...others].sort((a, b) =>
    compareText(turn(a), turn(b)),
  );
}

/** What each vehicle was invoiced, less its refunds. Counter sales come last, with no plate. */
function byPlate(entries: readonly StatementEntry[]) {
  const vehicles = new Map<string, { id: string; plate?: string; invoices: number; amount: number }>();
  for (const { receipt, plate, charge, credit } of entries) {
    if (receipt === 'sale' || receipt === 'refund') {
      const id = normalisePlate(plate ?? '');
      const { invoices = 0, amount = 0 } = vehicles.get(id) ?? {};
      const sold = receipt === 'sale';
      vehicles.set(id, { id, plate, invoices: invoices + Number(sold), amount: amount + (sold ? charge : -credit) });
    }
  }
  return [...vehicles.values()].sort((a, b) => Number(!a.id) - Number(!b.id) || compareText(a.id, b.id));
}

/** A customer's account over some days, for the screen and the PDF alike. Its balances are their dues on those days. */
export function buildStatement(account: Account, period: DayRange, timeZone: string) {
  const asAt = (day: string) => settleAccountAsAt(account.rows, account.orders, day, timeZone);
  const opening = asAt(addDays(period.from, -1)).dues;
  const { dues: closing, debts, depositsHeld } = asAt(period.to);
  const sums = { Invoices: 0, Refunds: 0, Payments: 0, Adjustments: 0 };
  let balance = opening;
  const entries = movementsIn(period, account, timeZone).map((movement): StatementEntry => {
    const { receipt, title, charge, credit } = movement;
    const invoiced = receipt === 'sale' ? charge : 0;
    const refunded = receipt === 'refund' ? credit : 0;
    sums.Invoices += invoiced;
    sums.Refunds -= refunded;
    sums[title === ADJUSTMENT ? 'Adjustments' : 'Payments'] += charge - credit - invoiced + refunded;
    balance += charge - credit;
    return { ...movement, balance };
  });
  return {
    period,
    opening,
    entries,
    /** What leads from the opening balance to the closing one. */
    sums: Object.entries(sums).flatMap(([label, amount]) => (amount === 0 ? [] : { label, amount })),
    closing,
    vehicles: byPlate(entries),
    ages: ageDebts(debts, period.to),
    depositsHeld,
  };
}

export type Statement = ReturnType<typeof buildStatement>;
