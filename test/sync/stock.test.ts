import { randomUUID } from 'node:crypto';
import { countStock, type Item, lineFromItem, receiveStock, STOCK_SHEET_LINES } from '@baytill/domain';
import { selectStock } from '../../src/redux/selectors/records';
import { type Clerk, memoryShop, syncInTurn } from '../support/memoryShop';

let shop: ReturnType<typeof memoryShop>;
let a: Clerk;
let b: Clerk;
let item: Item;

const count = (clerk: Clerk, qty: number, at?: string) =>
  clerk.commit(ctx => countStock(ctx, [{ itemId: item.id, qty, at }]));
const sellOne = (clerk: Clerk) => clerk.sell({ lines: [lineFromItem(randomUUID(), item, {})] });
const levels = () => [a, b].map(clerk => selectStock(clerk.state, item.id));

beforeEach(async () => {
  shop = memoryShop();
  [a, b] = [await shop.device(), await shop.device('cashier')];
  item = await a.save('Item', {
    name: 'Oil filter',
    type: 'part',
    price: 1000,
    modifierGroupIds: [],
    tracksStock: true,
  });
  await count(a, 1);
  await syncInTurn(a, b);
});

describe.each([
  ['A syncs first', () => syncInTurn(a, b)],
  ['B syncs first', () => syncInTurn(b, a)],
])('when %s', (_name, meet) => {
  test('two devices that each sold the last unit offline both show -1', async () => {
    await sellOne(a);
    await sellOne(b);
    expect(levels()).toEqual([0, 0]);
    await meet();
    expect(levels()).toEqual([-1, -1]);
  });

  test("a count takes in B's earlier offline sale, and B's later ones come off it", async () => {
    await sellOne(b);
    await count(a, 10);
    await sellOne(b);
    await sellOne(b);
    await meet();
    expect(levels()).toEqual([8, 8]);
    await Promise.all([a.restart(), b.restart()]);
    expect(levels()).toEqual([8, 8]);
  });

  test('a sale between counting a shelf and saving the count comes off it', async () => {
    const countedAt = new Date(shop.server.now()).toISOString();
    shop.wait(60_000);
    await sellOne(b);
    shop.wait(60_000);
    await count(a, 10, countedAt);
    await meet();
    expect(levels()).toEqual([9, 9]);
  });
});

test('the largest delivery is stored and synced in one step', async () => {
  const lines = Array.from({ length: STOCK_SHEET_LINES }, () => ({ itemId: randomUUID(), qty: 2 }));
  await a.commit(ctx => receiveStock(ctx, lines));
  await syncInTurn(a, b);
  expect(lines.map(({ itemId }) => selectStock(b.state, itemId))).toEqual(lines.map(() => 2));
});
