import {
  accountRow,
  buildStatement,
  type BusinessDocument,
  type Change,
  compareText,
  type DocumentRequest,
  estimateDocument,
  historyDocument,
  invoiceDocument,
  isFinishedSale,
  owedOnSale,
  recordsOf,
  settleAccount,
  type Shop,
  shopDay,
  sortOrderLines,
  statementDocument,
  type Visit,
  wasCarriedOut,
  type WorkOrder,
} from '@baytill/domain';
import type { Db } from '../db/tables';
import { HttpError } from '../http/errors';
import { type ShopFiles, shopFiles } from './shopFiles';

const MOST_VISITS = 500;
const MOST_STATEMENT_LINES = 5000;

type Reading = (files: ShopFiles, shop: Shop, request: DocumentRequest) => Promise<BusinessDocument>;

const todayAt = (shop: Shop) => shopDay(Date.now(), shop.timeZone);

function found<T>(record: T | false | undefined, what: string): T {
  if (!record) {
    throw new HttpError(404, `This ${what} has not reached the server. Look in Sync for a change that failed.`);
  }
  return record;
}

const accountRows = (account: readonly Change[]) =>
  account.flatMap(
    change => ((change.entity === 'Payment' || change.entity === 'Adjustment') && accountRow(change)) || [],
  );

const openOrderIds = (account: readonly Change[]) => new Set(recordsOf(account, 'WorkOrder').map(({ id }) => id));

const estimate: Reading = async (files, shop, { subjectId }) => {
  const order = found(await files.one('WorkOrder', subjectId), 'work order');
  const linked = await files.linkedTo([order.id]);
  const job = {
    order,
    lines: sortOrderLines(recordsOf(linked, 'WorkOrderLine')),
    customer: await files.one('Customer', order.customerId),
    vehicle: await files.one('Vehicle', order.vehicleId),
    deposit: settleAccount(accountRows(linked), new Set([order.id])).depositsHeld,
  };
  return estimateDocument(shop, job, todayAt(shop));
};

const invoice: Reading = async (files, shop, { subjectId }) => {
  const stored = await files.one('Sale', subjectId);
  const sale = found(stored && isFinishedSale(stored) && stored, 'invoice');
  const account = await files.accountOf(sale.customerId);
  return invoiceDocument(shop, {
    sale,
    payments: recordsOf(await files.childrenOf([sale.id]), 'Payment'),
    refunds: recordsOf(await files.linkedTo([sale.id]), 'Refund').sort((a, b) => compareText(a.createdAt, b.createdAt)),
    stillOwed: owedOnSale(settleAccount(accountRows(account), openOrderIds(account)), sale.id),
    customer: await files.one('Customer', sale.customerId),
    vehicle: await files.one('Vehicle', sale.vehicleId),
  });
};

/** With those of the vehicles that were merged into these. */
async function ordersOf(files: ShopFiles, vehicleIds: readonly string[]): Promise<WorkOrder[]> {
  const filed = await files.childrenOf(vehicleIds);
  const merged = recordsOf(filed, 'Vehicle').map(({ id }) => id);
  return [...recordsOf(filed, 'WorkOrder'), ...(merged.length > 0 ? await ordersOf(files, merged) : [])];
}

const history: Reading = async (files, shop, { subjectId, ownerId }) => {
  let vehicle = found(await files.one('Vehicle', subjectId), 'vehicle');
  while (vehicle.mergedInto) {
    vehicle = found(await files.one('Vehicle', vehicle.mergedInto), 'vehicle');
  }
  const all = (await ordersOf(files, [vehicle.id])).filter(wasCarriedOut);
  const orders = all.sort((a, b) => compareText(b.createdAt, a.createdAt)).slice(0, MOST_VISITS);
  const sales = await files.many(
    'Sale',
    orders.map(order => order.saleId),
  );
  const linked = await files.linkedTo(orders.map(order => order.saleId ?? order.id));
  const [lines, refunds] = [recordsOf(linked, 'WorkOrderLine'), recordsOf(linked, 'Refund')];
  const visits = orders.map((order): Visit => ({
    order,
    lines: sortOrderLines(lines.filter(line => line.orderId === order.id)),
    sale: sales.find(sale => sale.id === order.saleId),
    refunds: refunds.filter(refund => refund.saleId === order.saleId),
  }));
  const owner = await files.one('Customer', ownerId ?? vehicle.customerId);
  return historyDocument(shop, { vehicle, owner, visits, leftOut: all.length - visits.length }, todayAt(shop));
};

const statement: Reading = async (files, shop, { subjectId, period }) => {
  const customer = found(await files.one('Customer', subjectId), 'customer');
  const bills = await files.billsOf(customer.id, period!, MOST_STATEMENT_LINES + 1);
  const rows = accountRows(await files.accountOf(customer.id));
  const orders = await files.many(
    'WorkOrder',
    rows.map(row => (row.kind === 'deposit' ? row.orderId : null)),
  );
  const built = buildStatement({ rows, orders, bills }, period!, shop.timeZone);
  if (Math.max(bills.length, built.entries.length) > MOST_STATEMENT_LINES) {
    throw new HttpError(400, `A statement holds at most ${MOST_STATEMENT_LINES} lines. Choose a shorter period.`);
  }
  return statementDocument(shop, customer, built);
};

const READINGS = { estimate, invoice, history, statement };

/** A document as the shop's records stand now. What cannot be made throws an HttpError that says why. */
export const readDocument = (db: Db, shop: Shop, request: DocumentRequest) =>
  READINGS[request.document](shopFiles(db, shop.id), shop, request);
