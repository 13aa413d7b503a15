import {
  addTallies,
  type Change,
  type DayRange,
  type Entity,
  indexEntries,
  isCorrection,
  isFinishedSale,
  ITEM_TYPE_NAMES,
  recordsOf,
  reportOf,
  type Shop,
  shopClock,
  showNumber,
  soldLines,
  takingsOf,
  type Tallies,
  TENDER_NAMES,
} from '@baytill/domain';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { bare, figuresFor } from '../sheets/writeCsv';
import { findRecords } from '../sync/recordStore';
import { scanRecords } from '../sync/scanRecords';
import type { SheetWriter } from './SheetWriter';

const during = <E extends Entity>(db: Db, shop: Shop, { from, to }: DayRange, entities: E[]) =>
  scanRecords(db, shop.id, {
    entities,
    where: sql`day between ${from} and ${to}`,
    order: sql`(body->>'createdAt') collate "C", seq`,
  });

/** Tickets and duplicates sold nothing. */
const counts = (change: Change<'Sale' | 'Refund'>) =>
  !change.record.duplicateOf && (change.entity === 'Refund' || isFinishedSale(change.record));

/** What a record adds to Reports, by the function that the devices use. */
const talliesOf = (change: Change): Tallies =>
  Object.fromEntries(
    indexEntries(change).flatMap(entry =>
      entry.index === 'dayTotals' && 'add' in entry ? [[entry.key, entry.add]] : [],
    ),
  );

const when = ({ day, createdAt }: { day: string; createdAt: string }, { timeZone }: Shop) => [
  bare(day),
  bare(shopClock(createdAt, timeZone)),
];

export const salesSheet: SheetWriter = async function* (db, shop, period) {
  const { money, number, rate } = figuresFor(shop);
  yield [
    [
      ...['Date', 'Time', 'Receipt', 'Kind', 'Refund of', 'Work order', 'Customer', 'Plate', 'Staff'],
      ...['Item', 'Modifiers', 'Category', 'Item type', 'Quantity', 'Unit', 'Unit price', 'Gross', 'Discounts'],
      ...['Net', 'Tax name', 'Tax rate', 'Tax', 'Total', 'Cost'],
    ],
  ];

  function rowsOf(change: Change<'Sale' | 'Refund'>) {
    const { entity, record } = change;
    const receipt = [
      ...when(record, shop),
      ...[showNumber(record), entity, ...(entity === 'Sale' ? [null, record.orderNumber] : [record.saleNumber, null])],
      ...[record.customerName, record.plate, record.authorName],
    ];
    return soldLines(change).map(({ line, qty, net, tax, cost }) => {
      const sold = 'unitPrice' in line ? line : undefined;
      return [
        ...receipt,
        line.name,
        sold?.modifiers.map(({ name }) => name).join(', '),
        line.categoryName,
        ITEM_TYPE_NAMES[line.type],
        number(qty / 1000),
        line.unit,
        money(sold?.unitPrice),
        money(sold && sold.lineTotal + sold.lineDiscount),
        money(sold && sold.lineDiscount + sold.saleDiscount),
        money(net),
        line.taxName,
        rate(line.taxRateBp),
        ...[tax, net + tax, cost].map(money),
      ];
    });
  }

  for await (const page of during(db, shop, period, ['Sale', 'Refund'])) {
    yield page.filter(counts).flatMap(rowsOf);
  }
};

export const paymentsSheet: SheetWriter = async function* (db, shop, period) {
  const { money } = figuresFor(shop);
  yield [
    ['Date', 'Time', 'Receipt', 'Customer', 'Counts as', 'Tender', 'Amount', 'Change', 'Reference', 'Note', 'Staff'],
  ];

  for await (const page of during(db, shop, period, ['Payment'])) {
    const refs = page.flatMap(({ record }) =>
      Object.entries({ Sale: record.saleId, Refund: record.refundId, Customer: record.customerId }).flatMap(
        ([entity, id]) => (id ? { entity: entity as Entity, id } : []),
      ),
    );
    const found = await findRecords(db, shop.id, { refs });
    const receipts = [...recordsOf(found, 'Sale'), ...recordsOf(found, 'Refund')];
    const numbers = new Map(receipts.map(receipt => [receipt.id, showNumber(receipt)]));
    const customers = new Map(recordsOf(found, 'Customer').map(({ id, name }) => [id, name]));
    yield page.flatMap(change => {
      const { record: payment } = change;
      const { byTender, apart } = takingsOf(talliesOf(change));
      const note = isCorrection(payment) ? 'Correction' : payment.refundId && 'Refund';
      // What a duplicate put on account is in neither list, as it never counted.
      return [...byTender, ...apart].map(({ label }) => [
        ...when(payment, shop),
        numbers.get(payment.refundId ?? payment.saleId ?? ''),
        customers.get(payment.customerId ?? ''),
        ...(byTender.length > 0 ? ['Sales', label] : [label, TENDER_NAMES[payment.tender]]),
        money(payment.amount),
        money(payment.tendered && payment.tendered - payment.amount),
        ...[payment.reference, note, payment.authorName],
      ]);
    });
  }
};

export const taxSheet: SheetWriter = async function* (db, shop, period) {
  const { money, rate } = figuresFor(shop);
  yield [['From', 'To', 'Tax name', 'Tax rate', 'Net', 'Tax', 'Total']];
  const tallies: Tallies = {};
  for await (const page of during(db, shop, period, ['Sale', 'Refund'])) {
    page.map(talliesOf).reduce(addTallies, tallies);
  }
  yield reportOf([tallies]).taxByRate.map(({ name, rateBp, net, tax }) => [
    ...[period.from, period.to].map(bare),
    name,
    rate(rateBp),
    ...[net, tax, net + tax].map(money),
  ]);
};
