import assert from 'node:assert/strict';
import {
  accountRow,
  type Change,
  changeKey,
  isFinal,
  isFinishedSale,
  isOpenRecord,
  PAYMENTS_DO_NOT_ADD_UP,
  showNumber,
  stockLevel,
  stockMoves,
  sumOf,
} from '@baytill/domain';
import { selectBalance, selectStock } from '../../src/redux/selectors/records';
import { opKey } from '../../src/storage/queue';
import type { MemoryServer } from '../support/MemoryServer';
import type { History } from './History';
import { ITEM } from './openingShop';
import { privatePlate } from './work';

const texts = (changes: Change[], except: Set<string>) =>
  new Map(
    changes
      .filter(change => !except.has(changeKey(change)))
      .map(change => [changeKey(change), JSON.stringify(change.record)]),
  );

/**
 * A phone may hold part of a sale from the end of a page. If the server is then restored and
 * the sale's own phone reinstalled, the rest is gone, and that part stays a failed change.
 */
function checkQueues({ phones, confirmed }: History): Set<string> {
  const stuck = phones.flatMap(({ app }) => app.db.queue);
  const torn = new Set(stuck.flatMap(action => action.ops.map(opKey)));
  stuck.forEach(({ failure }) =>
    assert.equal(failure?.message, PAYMENTS_DO_NOT_ADD_UP, 'A change was never delivered'),
  );
  for (const { phone, change } of confirmed) {
    assert(
      !(change.entity === 'Payment' && torn.has(changeKey(change)) && phones.includes(phone)),
      'A whole sale was rejected',
    );
  }
  return torn;
}

async function checkPhonesEqualServer({ phones, server }: History, torn: Set<string>): Promise<void> {
  const all = server.changes();
  const truth = texts(all, torn);
  const stock = stockLevel(all.flatMap(change => stockMoves(change).get(ITEM.id) ?? [])).qty;
  const open = all.filter(isOpenRecord).map(({ record }) => record.id);
  const lines = server.all('WorkOrderLine').filter(line => open.includes(line.orderId));
  for (const { app, prefix } of phones) {
    const held = texts(await app.everyRecord(), torn);
    new Set([...truth.keys(), ...held.keys()]).forEach(key =>
      assert.equal(held.get(key), truth.get(key), `${prefix} differs on ${key}`),
    );
    if (torn.size === 0) {
      const { WorkOrder, Sale, Shift, WorkOrderLine } = app.state.records;
      const inMemory = [WorkOrder, Sale, Shift, WorkOrderLine].flatMap(byId => [...byId.keys()]);
      assert.equal(
        inMemory.sort().join(),
        [...open, ...lines.map(({ id }) => id)].sort().join(),
        `${prefix} shows other open work`,
      );
      assert.equal(selectStock(app.state, ITEM.id), stock, `${prefix} shows other stock`);
      server
        .all('Customer')
        .forEach(({ id }) =>
          assert.equal(selectBalance(app.state, id), balanceOf(server, id), `${prefix} shows other dues`),
        );
    }
  }
}

const balanceOf = (server: MemoryServer, customerId: string) =>
  sumOf(server.changes(), change =>
    (change.entity === 'Payment' || change.entity === 'Adjustment') && change.record.customerId === customerId
      ? (accountRow(change)?.amount ?? 0)
      : 0,
  );

function checkConfirmed({ confirmed, server, phones }: History, torn: Set<string>): void {
  const numbers = new Map<string, string>();
  const lastEdits = new Map<string, number>();
  for (const { phone, change } of confirmed) {
    const { entity, record } = change;
    if (isFinal(change) && !torn.has(changeKey(change))) {
      const stored = server.get(entity, record.id);
      assert(stored && isFinal({ entity, record: stored } as Change), `${changeKey(change)} was lost or reopened`);
    }
    if ('number' in record && record.number) {
      const number = `${entity} ${showNumber(record)}`;
      assert.equal(numbers.get(number) ?? record.id, record.id, `${number} was used twice`);
      numbers.set(number, record.id);
    }
    if (entity === 'Vehicle' && record.plate === privatePlate(phone.prefix) && phones.includes(phone)) {
      lastEdits.set(record.id, record.odometer);
    }
  }
  lastEdits.forEach((odometer, id) =>
    assert.equal(server.get('Vehicle', id)?.odometer, odometer, "A phone's last edit lost to its own earlier one"),
  );
}

function checkMoney(server: MemoryServer): void {
  const [sales, refunds, payments] = [
    server.all('Sale').filter(isFinishedSale),
    server.all('Refund'),
    server.all('Payment'),
  ];
  for (const sale of sales) {
    const own = payments.filter(payment => payment.saleId === sale.id && !payment.refundId);
    assert.equal(
      sumOf(own, payment => (payment.reversesId || payment.replacesId ? 0 : payment.amount)),
      sale.total,
      'A sale is not paid exactly once',
    );
    assert(
      own.every(payment => payment.duplicateOf === sale.duplicateOf),
      "A payment lacks its sale's mark",
    );
    const returned = refunds
      .filter(refund => refund.saleId === sale.id && !refund.duplicateOf)
      .flatMap(refund => refund.lines);
    for (const { id, qty } of sale.lines) {
      assert(
        sumOf(returned, line => (line.lineId === id ? line.qty : 0)) <= (sale.duplicateOf ? 0 : qty),
        'Units were refunded twice',
      );
    }
    if (sale.originId) {
      const standing = sales.filter(other => other.originId === sale.originId && !other.duplicateOf);
      assert.deepEqual(
        standing.map(({ id }) => id),
        [sale.duplicateOf ?? sale.id],
        'An order or ticket counts twice',
      );
      const origin = server.get('WorkOrder', sale.originId) ?? server.get('Sale', sale.originId);
      assert(!origin || origin.saleId === standing[0].id, 'A charged order or ticket does not name its sale');
    }
  }
  for (const refund of refunds) {
    assert(
      payments.every(({ refundId, duplicateOf }) => refundId !== refund.id || duplicateOf === refund.duplicateOf),
      "A payment lacks its refund's mark",
    );
  }
  assert(sales.length < 2 || server.all('Shop')[0].currencyLocked, 'The currency is not locked');
}

function checkDesk(server: MemoryServer): void {
  for (const line of server.all('WorkOrderLine')) {
    const invoice = server.get('Sale', server.get('WorkOrder', line.orderId)?.saleId);
    const billed = invoice?.lines.find(({ id }) => id === line.id);
    const payable = !line.deleted && line.state === 'approved';
    assert.equal(Boolean(line.notBilled), Boolean(invoice && payable && !billed), 'A line is marked wrongly');
    assert(!billed || (payable && line.qty === billed.qty), 'A billed line differs from its invoice');
  }
  const vehicles = server.all('Vehicle').filter(vehicle => !vehicle.deleted);
  for (const { id, plateNorm, mergedInto } of vehicles) {
    const standing = vehicles.filter(other => other.plateNorm === plateNorm && !other.mergedInto);
    assert.deepEqual(
      standing.map(other => other.id),
      [mergedInto ?? id],
      'A plate does not lead to one vehicle',
    );
  }
  for (const { id } of server.all('Customer').filter(customer => customer.deleted)) {
    const hasOpenOrder = server
      .all('WorkOrder')
      .some(record => record.customerId === id && isOpenRecord({ entity: 'WorkOrder', record }));
    assert(!hasOpenOrder && balanceOf(server, id) === 0, 'A deleted customer owes or has an open order');
  }
}

/** What must hold once every phone has reconnected. */
export async function checkEnd(history: History): Promise<void> {
  const torn = checkQueues(history);
  checkConfirmed(history, torn);
  checkMoney(history.server);
  checkDesk(history.server);
  await checkPhonesEqualServer(history, torn);
}
