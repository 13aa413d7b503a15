import type { Entity, Payment, Shift, TenderKind, WorkOrder } from '../records';
import type { StockMove } from '../stock/level';

/** A sale, a refund, or money taken against dues, as a list of receipts shows it. */
export interface ReceiptRow {
  id: string;
  kind: 'sale' | 'refund' | 'dues' | 'deposit';
  at: string;
  /** Negative for a refund. */
  total: number;
  number?: string;
  customerId?: string;
  customerName?: string;
  plate?: string;
  /** The sale that a refund returns. */
  saleId?: string;
  /** The payment that a correction cancels. */
  reversesId?: string;
  duplicate?: true;
}

export type OrderRow = Pick<
  WorkOrder,
  'id' | 'status' | 'createdAt' | 'complaint' | 'odometerIn' | 'total' | 'vehicleId' | 'customerId' | 'saleId'
> & { number: string };

/** One change to what a customer owes. */
export interface AccountRow {
  id: string;
  kind: Payment['purpose'] | 'adjustment';
  day: string;
  at: string;
  /** Positive adds to the debt. */
  amount: number;
  tender?: TenderKind;
  saleId?: string;
  orderId?: string;
  refundId?: string;
  restoresSaleId?: string;
  reversesId?: string;
  fromDeposit?: true;
  duplicate?: true;
}

/** Whole numbers that records add to. A field that comes to zero is dropped. */
export type Tally<Field extends string = string> = Partial<Record<Field, number>>;

/** Each index's row. An index is one table for each scope, named in its comment; '' where it has none. */
export interface Indexes {
  /** Open orders, tickets and shifts. */
  open: Entity;
  /** Records that the server has marked for the owner's attention. */
  attention: Entity;
  /** By a record's id: the lines, photos, payments, refunds, cash movements and mails that belong to it. */
  children: Entity;
  /** By order: the lines that a later visit needs, as they were declined, carried over or given a warranty. */
  followUps: Entity;
  /** The days that have any receipt. */
  days: true;
  /** By day. */
  receipts: ReceiptRow;
  /** By customer. */
  customerReceipts: ReceiptRow;
  /** By customer. */
  customerOrders: OrderRow;
  /** By vehicle. A reader adds those of the vehicles merged into it. */
  vehicleOrders: OrderRow;
  /** By customer. */
  account: AccountRow;
  /** A row for each customer with any entry in `account`. `deposits` counts those taken less the invoices that used one. */
  balances: Tally<'owed' | 'entries' | 'deposits'>;
  /** By month: what it added to `balances`. */
  balanceChanges: Indexes['balances'];
  /** The months, as YYYY-MM, in which any shift opened. */
  shiftMonths: true;
  /** By the month it opened in. */
  shifts: Shift;
  /** By shift: its sales, payments and drawer. */
  shiftTotals: Tally;
  /** By day: its sales and payments, and its net by hour, type, tax rate and category. */
  dayTotals: Tally;
  /** By day: a row for each item sold. Apart from the totals, as it is far larger. */
  dayItems: Tally;
  /** By item. */
  stock: StockMove;
}

export type IndexName = keyof Indexes;

/** What one record puts into one index: a row of its own, or an amount added to a shared row. */
export type IndexEntry = { index: IndexName; scope: string; key: string } & ({ row: unknown } | { add: Tally });

export const putRow = <I extends IndexName>(index: I, scope: string, key: string, row: Indexes[I]): IndexEntry => ({
  index,
  scope,
  key,
  row,
});

export const addTo = <I extends IndexName>(
  index: I,
  scope: string,
  key: string,
  add: Indexes[I] & Tally,
): IndexEntry => ({ index, scope, key, add });
