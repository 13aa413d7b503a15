import { randomUUID } from 'node:crypto';
import {
  accountRow,
  addDays,
  batchesOf,
  type Change,
  changeKey,
  groupBy,
  listDues,
  recordsOf,
  settleAccountAsAt,
  shopDay,
  stockLevel,
  stockMoves,
} from '@baytill/domain';
import { playDemoShop } from '../../dev/seed/demo';
import { Dice } from '../../dev/seed/Dice';
import { storeRecords } from '../../dev/seed/provision';
import { newTestShop, withBackend } from '../../test/support/testBackend';
import { readDues, readUnsettled } from './accounts';
import { catchUp } from './catchUp';
import { catchUpAll } from './keeper';
import { readLevels } from './stockLevels';

const backend = withBackend();

async function tradingShop() {
  const { shop, staff, seed } = await newTestShop(backend);
  const history = await seed(script => {
    playDemoShop(script, staff, 20);
    return [...new Map(script.changes.splice(0).map(change => [changeKey(change), change])).values()];
  });
  const stored = new Map<string, Change>();
  const today = shopDay(Date.now(), shop.timeZone);

  /** Against what every stored record adds up to. */
  async function expectLevels() {
    const levelOf = await readLevels(backend.db, shop.id);
    const moves = [...stored.values()].map(stockMoves);
    const ids = recordsOf(history, 'Item').map(({ id }) => id);
    expect(ids.map(levelOf)).toEqual(ids.map(id => stockLevel(moves.flatMap(moved => moved.get(id) ?? []))));
  }

  async function expectDues() {
    const all = [...stored.values()];
    const entries = all.filter(
      change => ['Payment', 'Adjustment'].includes(change.entity) && change.record.customerId && accountRow(change),
    );
    const asAt = (day: string) =>
      [...groupBy(entries, ({ record }) => record.customerId)].map(([id, own]) => ({
        id,
        ...settleAccountAsAt(own.map(accountRow), recordsOf(all, 'WorkOrder'), day, shop.timeZone),
      }));
    for (const day of [today, addDays(today, -9)]) {
      expect(listDues(await readUnsettled(backend.db, shop, day), day)).toEqual(listDues(asAt(day), day));
    }
    expect(await readDues(backend.db, shop)).toEqual(new Map(asAt(today).map(({ id, dues }) => [id, dues])));
  }

  function store(changes: Change[]) {
    changes.forEach(change => stored.set(changeKey(change), change));
    return storeRecords(backend.db, shop.id, changes);
  }
  return { shop, history, store, expectLevels, expectDues };
}

test('a ledger agrees with the records, as they come in any order, come again or turn out to be duplicates', async () => {
  const { shop, history, store, expectLevels, expectDues } = await tradingShop();
  const dice = new Dice(1);
  const sometimes = (share: number, changes: Change[]) => changes.filter(() => dice.chance(share));
  const arrivals = groupBy(history, () => dice.between(1, 4)).values();
  const money = history.filter(({ entity }) => ['Sale', 'Refund', 'Payment'].includes(entity));
  const marked = sometimes(0.3, money).map(({ entity, record }) => ({
    entity,
    record: { ...record, duplicateOf: randomUUID() },
  }));

  for (const changes of [...arrivals, sometimes(0.5, history), ...batchesOf(marked, 100)]) {
    await store(changes);
    await Promise.all([catchUp(backend.db, shop.id), catchUp(backend.db, shop.id)]);
    await expectLevels();
    await expectDues();
  }
  expect((await readUnsettled(backend.db, shop)).length).toBeGreaterThan(2);
});

test("the keeper takes in every shop's records, and a ledger that other rules made starts again", async () => {
  const shops = [await tradingShop(), await tradingShop()];
  await Promise.all(shops.map(({ store, history }) => store(history)));
  const onFailure = jest.fn();
  await catchUpAll(backend.db, onFailure);
  await Promise.all(shops.map(({ expectLevels }) => expectLevels()));

  await backend.db.updateTable('balances').set({ owed: 0, entries: 0 }).execute();
  await backend.db.updateTable('ledgers').set({ index_version: 0 }).execute();
  await backend.db.deleteFrom('stock_levels').execute();
  await catchUpAll(backend.db, onFailure);
  await shops[0].expectLevels();
  await shops[0].expectDues();
  expect(onFailure).not.toHaveBeenCalled();
});
