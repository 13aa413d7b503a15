import { cancelOrder, checkIn, recordsOf, stepOrder } from '@baytill/domain';
import type { ShopScript } from '../../dev/seed/ShopScript';
import { sampleLine } from '../support/samples';
import { quickClient, newTestShop } from '../support/testBackend';
import { counterShop } from './support/counterShop';
import { expect, test } from './support/fixtures';
import type { Till } from './support/Till';

/** A completed order of 100.00. */
function finishedJob(script: ShopScript) {
  const customer = script.add('Customer', { name: 'Elm Farm' });
  const vehicle = script.add('Vehicle', { plate: 'AB12 CD', plateNorm: 'AB12CD', customerId: customer.id });
  const orderIn = (command: Parameters<ShopScript['run']>[0]) => recordsOf(script.run(command), 'WorkOrder')[0];
  const order = orderIn(ctx => checkIn(ctx, { vehicle, lines: [sampleLine(10_000)] }));
  return orderIn(ctx => stepOrder(ctx, order, 'completed'));
}

async function invoice(till: Till) {
  await till.tap(/AB12 CD/);
  await till.tap(/^Invoice/);
  await till.openShift();
}

async function takeCard(till: Till, amount: string) {
  await till.tap('Card');
  await till.fill({ Amount: amount, Reference: '4471' });
  await till.tap(/^Take card/);
}

async function findCustomer(till: Till) {
  await till.home();
  await till.fill({ 'Plate, name or phone': 'elm' });
}

test('acceptance 4: 60.00 by card and 40.00 on account pay an invoice and leave dues', async ({ device, garage }) => {
  await garage.seed(finishedJob);
  const till = await device(garage.staff.advisor);
  await invoice(till);
  await takeCard(till, '100.01');
  await till.sees('Card cannot be more than the amount due.');
  await till.look('payment-card');
  await takeCard(till, '60');
  await till.seesRow('Amount due', '$40.00');
  await till.look('payment-split');
  await till.tap('On account');
  await till.tap('Put on account');

  await till.seesRow('On account', '$40.00');
  await findCustomer(till);
  await till.sees('Owes $40.00');
});

test('an invoice uses its deposit first, and the rest can be paid later and in parts', async ({ device, garage }) => {
  await garage.seed(finishedJob);
  const till = await device(garage.staff.advisor);
  await till.tap(/AB12 CD/);
  await till.tap('More');
  await till.tap(/^Take (a )?deposit/i);
  await till.openShift();
  await till.tap('Take cash');
  await till.sees('Enter an amount above zero.');
  await till.tap('50%');
  await till.look('payment-deposit');
  await takeCard(till, '30');
  await till.tap('Done');
  // The second tap lands where Take cash appears.
  await till.button(/^Invoice/).dblclick({ delay: 30 });
  await till.seesRow('Deposit held', '-$30.00');
  await till.tap('Pay later');
  await till.tap('Done');

  await findCustomer(till);
  await till.tap(/^Elm Farm.*Owes \$70\.00/);
  await till.tap('Take Payment');
  for (const key of ['2', '5', 'Decimal point', '5', '9', 'Delete']) {
    await till.tap(key);
  }
  await till.look('payment-dues');
  await till.tap('Take cash · $44.50 left');
  await till.tap('Done');
  await till.sees('$44.50');

  await till.tap('Take Payment');
  await till.fill({ 'Cash received': '4.50' });
  await till.tap('Split');
  await till.seesRow('Amount due', '$40.00');
  await takeCard(till, '40');
  await till.look('dues-split');
  await till.seesRow('Cash', '$4.50');
  await till.seesRow(/^Card/, '$40.00');
});

test('money taken for an order that closes elsewhere is not dropped', async ({ device, garage }) => {
  const order = await garage.seed(finishedJob);
  const till = await device(garage.staff.advisor);
  await invoice(till);
  await takeCard(till, '60');
  await till.seesRow('Amount due', '$40.00');
  await garage.seed(script => script.run(ctx => cancelOrder(ctx, order)));

  await till.restart();
  await till.sees('$60.00 taken from Elm Farm, not finished');
  await till.look('payment-unfinished');
  await till.tap('Resume');
  await till.sees(/^This order has been invoiced or cancelled/);
  await till.look('payment-closed');
  await till.tap('Keep on their account');
  await till.tap('Done');
  await expect(till.button('Resume')).toHaveCount(0);
  await findCustomer(till);
  await till.sees(/credit.*\$60\.00|\$60\.00.*credit/i);
});

/** Reads the stored cart and tenders, or puts back an earlier copy of them. */
const deviceState = (till: Till, restore?: string) =>
  till.page.evaluate(async text => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>(resolve => (request.onsuccess = () => resolve(request.result)));
    const db = await result(indexedDB.open('baytill-device'));
    const store = db.transaction(db.objectStoreNames[0], 'readwrite').objectStore(db.objectStoreNames[0]);
    if (text) {
      await result(store.put(text, 'persist:state'));
    }
    return result<string>(store.get('persist:state'));
  }, restore);

test('a half-tendered sale survives a restart and a changed bill, and is charged once', async ({ device, garage }) => {
  await garage.seed(counterShop);
  const till = await device(garage.staff.cashier, { size: 'tablet' });
  await till.connection('offline');
  await till.tap(/^Screenwash/);
  await till.tap(/^Engine oil/);
  await till.tap('Charge $21.60');
  await till.openShift();
  await takeCard(till, '20');
  await expect.poll(() => deviceState(till)).toContain('4471');

  await till.restart();
  await till.tap('Clear the cart');
  await till.tap('Clear');
  await till.sees(/^The sale in the cart is partly paid/);
  await till.tap('Remove Screenwash');
  await till.tap('Resume');
  await till.seesRow('Taken too much', '$5.60');
  await expect(till.button('Undo')).toHaveCount(0, { timeout: 2000 });
  await till.tap('Remove Card · ref 4471');
  await till.tap('Remove');
  await takeCard(till, '10');

  await till.tap('On account');
  await till.tap('Close');
  await till.tap('Put on account');
  await till.sees('Choose a customer to put this on account.');
  await till.tap('Choose a customer');
  await till.tap(/Elm Farm/);
  await till.look('payment-account');
  const beforeCharging = await deviceState(till);
  expect(beforeCharging).toContain('Engine oil');
  await till.tap('Put on account');
  await till.seesRow('On account', '$4.40');

  // As if the app had stopped after storing the sale, and before forgetting the cart.
  await expect.poll(() => deviceState(till)).not.toContain('Engine oil');
  await deviceState(till, beforeCharging);
  await till.restart();
  await till.sees('The cart is empty');
  await expect(till.button('Resume')).toHaveCount(0);
});

test('a change of role stops a payment that its taker could no longer finish', async ({ device, garage, stack }) => {
  const { advisor, owner } = garage.staff;
  await garage.seed(finishedJob);
  const till = await device(advisor);
  await invoice(till);
  await takeCard(till, '60');
  await (await quickClient(stack, owner)).call(`/staff/${advisor.id}`, { role: 'cashier' }, 'PATCH');
  await till.sees(/^Only a service advisor or the owner can do this/);
  await expect(till.button(/^Take cash/)).toHaveCount(0);
  await till.home();
  await till.sees('$60.00 taken from Elm Farm, not finished');
});

test('a half-tendered sale waits while another shop uses the device', async ({ device, garage, stack }) => {
  const { cashier } = garage.staff;
  await garage.seed(counterShop);
  const till = await device(cashier, { size: 'tablet' });
  async function handTo({ email }: { email: string }) {
    await till.tab('Settings');
    await till.tap('Sign out');
    await till.tap('Sign out');
    await till.signIn(email);
  }
  await till.tap(/^Engine oil/);
  await till.tap(/^Charge/);
  await till.openShift();
  await takeCard(till, '10');
  await till.home();

  await handTo((await newTestShop(stack)).staff.cashier);
  await till.sees('The cart is empty');
  await expect(till.button('Resume')).toHaveCount(0);

  await handTo(cashier);
  await till.tap('Resume');
  await till.sees('Card · ref 4471');
});
