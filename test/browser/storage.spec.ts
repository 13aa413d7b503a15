import { counterShop } from './support/counterShop';
import { expect, test } from './support/fixtures';
import { outdateIndexes } from './support/outdateIndexes';

test('a failed read shows an error, never an empty shop, and a full disk fails the sale visibly', async ({
  device,
  garage,
}) => {
  await garage.seed(counterShop);
  const till = await device(garage.staff.cashier);
  const breakStorage = (method: string) => till.page.evaluate(name => sessionStorage.setItem('broken', name), method);
  await till.page.addInitScript(() => {
    for (const method of ['get', 'put']) {
      IDBObjectStore.prototype[method] = new Proxy(IDBObjectStore.prototype[method], {
        apply(call, store, args) {
          if (sessionStorage.getItem('broken') === method && store.transaction.db.name.includes('shop')) {
            throw new Error('The disk failed.');
          }
          return call.apply(store, args);
        },
      });
    }
  });
  await till.connection('offline');

  await breakStorage('get');
  await till.restart();
  await till.sees('Your data could not be read');
  await till.look('storage-unreadable');
  await breakStorage('');
  await till.tap('Try again');

  await till.tap(/^Screenwash/);
  await till.tap(/^Charge/);
  await till.openShift();
  await expect(till.button(/^Take cash/)).toBeVisible();
  await breakStorage('put');
  await till.tap(/^Take cash/);
  await till.sees(/^This device could not save that/);
  await till.look('storage-full');

  await breakStorage('');
  await till.tap(/^Take cash|^Finish/);
  await expect(till.heading(/^Receipt \w+-1$/)).toBeVisible();
});

test('a screen that crashes offers to try again, and the cart is still there', async ({ device, garage }) => {
  await garage.seed(counterShop);
  const till = await device(garage.staff.cashier);
  await till.tap(/^Screenwash/);
  const mend = await till.page.evaluateHandle(() => {
    const { prototype } = Intl.NumberFormat;
    const [format, { error }] = [Object.getOwnPropertyDescriptor(prototype, 'format')!, console];
    Object.defineProperty(prototype, 'format', { value: undefined, configurable: true });
    // React logs the error that the screen throws.
    Object.assign(console, { error() {} });
    return () => {
      Object.defineProperty(prototype, 'format', format);
      Object.assign(console, { error });
    };
  });
  await till.tap(/^Cart/);
  await till.sees('Something went wrong');
  await till.look('crash');

  await mend.evaluate(run => run());
  await till.tap('Try again');
  await expect(till.button('Charge $7.20')).toBeVisible();
});

test('an update that makes the indexes again shows its progress, then the shop as it was', async ({
  device,
  garage,
}) => {
  await garage.seed(counterShop);
  const till = await device(garage.staff.cashier);
  await till.tap(/^Screenwash/);
  await till.tap('Exact cash');
  await till.openShift();
  await till.tap('New sale');
  await outdateIndexes(till);
  // A read that does not end keeps the new indexes from being saved.
  await till.page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = new Proxy(IDBObjectStore.prototype.getAllKeys, {
      apply(call, store, args) {
        const hold = () => sessionStorage.getItem('released') ?? store.count().addEventListener('success', hold);
        hold();
        return call.apply(store, args);
      },
    });
  });

  await till.page.goBack();
  await expect(till.page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d$/);
  await till.look('updating');
  await till.page.evaluate(() => sessionStorage.setItem('released', 'yes'));
  await till.sees(/^Open since/);
  await till.tap('Receipts');
  await till.sees(/^Sale \w+-1$/);
});
