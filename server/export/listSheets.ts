import {
  AGE_NAMES,
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  ITEM_TYPE_NAMES,
  listAt,
  listDues,
  recordsOf,
  type Shop,
  shopDay,
  sortByName,
  type Vehicle,
} from '@baytill/domain';
import type { Db } from '../db/tables';
import { modifierHeading } from '../import/read/ticks';
import { bare, type CsvRow, figuresFor } from '../sheets/writeCsv';
import { findRecords } from '../sync/recordStore';
import { liveRecords } from '../sync/scanRecords';
import { inTurns } from '../inTurns';
import { readDues, readUnsettled } from '../ledger/accounts';
import { catchUp } from '../ledger/catchUp';
import { readLevels } from '../ledger/stockLevels';
import type { SheetWriter } from './SheetWriter';

/** A row under the headings that an import knows. */
const importable = <Kind extends ImportKind>(
  fields: ImportField<Kind>[],
  cells: Partial<Record<ImportField<Kind>, CsvRow[number]>>,
) => fields.map(field => cells[field]);

const yesOrNo = (value: unknown) => (value ? 'Yes' : 'No');

const liveById = async <E extends 'Category' | 'Tax'>(db: Db, shop: Shop, entity: E) =>
  new Map((await liveRecords(db, shop.id, entity)).map(record => [record.id, record]));

export const itemsSheet: SheetWriter = async function* (db, shop) {
  const { money, number, rate } = figuresFor(shop);
  const fields = Object.keys(IMPORT_FIELDS.items) as ImportField<'items'>[];
  const groups = sortByName(await liveRecords(db, shop.id, 'ModifierGroup'));
  yield [
    [
      ...importable<'items'>(fields, IMPORT_FIELDS.items),
      ...groups.map(group => modifierHeading(group, shop.currencyDigits)),
    ],
  ];

  const categories = await liveById(db, shop, 'Category');
  const taxes = await liveById(db, shop, 'Tax');
  await catchUp(db, shop.id);
  const levelOf = await readLevels(db, shop.id);
  for await (const items of inTurns(sortByName(await liveRecords(db, shop.id, 'Item')))) {
    yield items.map(item => {
      const tax = taxes.get(item.taxId ?? '');
      const cells = importable<'items'>(fields, {
        ...item,
        price: money(item.price) ?? 'variable',
        category: categories.get(item.categoryId ?? '')?.name,
        cost: money(item.cost),
        stock: item.tracksStock ? number(levelOf(item.id).qty) : null,
        lowStock: number(item.lowStock),
        tracksStock: yesOrNo(item.tracksStock),
        taxRate: rate(tax?.rateBp),
        taxName: tax?.name,
        type: ITEM_TYPE_NAMES[item.type],
      });
      return [...cells, ...groups.map(({ id }) => yesOrNo(item.modifierGroupIds.includes(id)))];
    });
  }
};

/** An import joins these into the name and the address. */
const JOINED = ['lastName', 'company', 'town', 'postcode'];

export const customersSheet: SheetWriter = async function* (db, shop) {
  const { money, number } = figuresFor(shop);
  const fields = Object.keys(IMPORT_FIELDS.customers).filter(
    field => !JOINED.includes(field),
  ) as ImportField<'customers'>[];
  yield [importable<'customers'>(fields, IMPORT_FIELDS.customers)];

  const dues = await readDues(db, shop);
  const owned = new Map<string, Partial<Vehicle>[]>();
  (await liveRecords(db, shop.id, 'Vehicle')).forEach(
    vehicle => vehicle.mergedInto || listAt(owned, vehicle.customerId).push(vehicle),
  );
  for await (const customers of inTurns(sortByName(await liveRecords(db, shop.id, 'Customer')))) {
    yield customers.flatMap(customer =>
      (owned.get(customer.id) ?? [{}]).map(({ nextService, ...vehicle }, index) =>
        importable<'customers'>(fields, {
          ...vehicle,
          ...customer,
          reference: customer.id,
          taxExempt: yesOrNo(customer.taxExempt),
          // Once for each customer, so that the column can be summed.
          dues: index === 0 ? money(dues.get(customer.id) ?? 0) : null,
          year: number(vehicle.year),
          odometer: number(vehicle.odometer),
          serviceDay: nextService?.day && bare(nextService.day),
          serviceOdometer: number(nextService?.odometer),
        }),
      ),
    );
  }
};

export const duesSheet: SheetWriter = async function* (db, shop, { to }) {
  const { money } = figuresFor(shop);
  yield [['As at', 'Customer', 'Phone', 'E-mail', 'Dues', ...AGE_NAMES]];
  const today = shopDay(Date.now(), shop.timeZone);
  const pastDay = to < today ? to : undefined;
  const accounts = await readUnsettled(db, shop, pastDay);
  for await (const rows of inTurns(listDues(accounts, pastDay ?? today).rows)) {
    const found = await findRecords(db, shop.id, { refs: rows.map(({ id }) => ({ entity: 'Customer', id })) });
    const customers = new Map(recordsOf(found, 'Customer').map(customer => [customer.id, customer]));
    yield rows.map(({ id, dues, ages }) => {
      const customer = customers.get(id);
      return [bare(pastDay ?? today), customer?.name, customer?.phone, customer?.email, ...[dues, ...ages].map(money)];
    });
  }
};
