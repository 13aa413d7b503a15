import { randomUUID } from 'node:crypto';
import { newAuthored } from '@baytill/domain';
import { selectCheckout } from '../../src/redux/selectors/checkout';
import { readStored } from '../../src/redux/thunks/commit';
import { finishWithReceipt } from '../../src/redux/thunks/receipts';
import { readReceipt } from '../../src/storage/queries/receipts';
import { memoryShop } from '../support/memoryShop';
import { sampleScript } from '../support/samples';

/** A device with a customer, and thousands of records of history that it has yet to pull. */
async function behindTheShop() {
  const { server, device: addDevice } = memoryShop();
  const device = await addDevice();
  const customer = await device.save('Customer', { name: 'Elm Farm' });
  await device.sync();
  const script = sampleScript();
  const itemId = randomUUID();
  for (let count = 0; count < 3000; count++) {
    script.run(ctx => [{ entity: 'StockEntry', record: { ...newAuthored(ctx), itemId, kind: 'count', qty: count } }]);
  }
  server.store(script.changes.filter(({ entity }) => entity === 'StockEntry'));
  const pulled = () => [...device.store.values.keys()].filter(key => key.startsWith('r:StockEntry')).length;
  return { server, device, customer, pulled };
}

test('paying and opening a receipt each wait for one write of a long pull at most', async () => {
  const { device, customer, pulled } = await behindTheShop();
  const order = await device.readyOrder(customer.id);
  const syncing = device.sync();
  while (pulled() === 0) {
    await device.get('Customer', customer.id);
  }

  const beforePaying = pulled();
  const checkout = selectCheckout(device.state, { kind: 'order', orderId: order.id });
  const { id, asOpened } = await device.dispatch(finishWithReceipt(checkout, { tender: 'cash', amount: checkout.due }));
  expect(asOpened.payments).toHaveLength(1);
  expect(pulled() - beforePaying).toBeLessThanOrEqual(250);

  const beforeOpening = pulled();
  await device.dispatch(readStored(read => readReceipt(read, 'sale', id)));
  expect(pulled() - beforeOpening).toBeLessThanOrEqual(250);
  expect(pulled()).toBeLessThan(3000);

  await syncing;
  expect(pulled()).toBe(3000);
});

test('a page is fetched while the one before is stored', async () => {
  const { server, device, pulled } = await behindTheShop();
  const storedAtEachCall: number[] = [];
  server.before = () => storedAtEachCall.push(pulled());
  await device.sync();
  expect(storedAtEachCall).toEqual([0, 0, 1000]);
  expect(pulled()).toBe(3000);
});

test('an edit made during a long pull goes out before it ends, and no page fetched earlier undoes it', async () => {
  const { server, device, customer, pulled } = await behindTheShop();
  const history = server.changes().filter(({ entity }) => entity === 'StockEntry');
  // The customer's old copy is then in the second page.
  server.store([...history.slice(0, 1500), { entity: 'Customer', record: customer }, ...history.slice(1500)]);
  let pulls = 0;
  let pulledAtPush: number | undefined;
  server.after = async ({ route }) => {
    if (route === 'push') {
      pulledAtPush = pulled();
    } else if (++pulls === 2) {
      await device.save('Customer', { id: customer.id, name: 'Elm Farm Dairy' });
    }
  };
  const namesSinceEdit = new Set<string>();
  device.store.before = () => pulledAtPush && namesSinceEdit.add(device.state.records.Customer.get(customer.id).name);
  await device.sync();

  expect(pulledAtPush).toBeLessThan(3000);
  expect([...namesSinceEdit]).toEqual(['Elm Farm Dairy']);
  expect(server.get('Customer', customer.id).name).toBe('Elm Farm Dairy');
});
