import * as domain from '@baytill/domain';
import type { Stack } from '../../dev/stack/startStack';
import { selectBalance } from '../../src/redux/selectors/records';
import { createHttp } from '../../src/services/http';
import { httpTransport } from '../../src/sync/transport';
import { Clerk, syncInTurn } from '../support/memoryShop';
import { sampleLine, sampleSale, sampleShift } from '../support/samples';
import { apiClient, newTestShop } from '../support/testBackend';
import { expect, test } from './support/fixtures';
import type { Till } from './support/Till';

async function otherDevice(stack: Stack, { email }: { email: string }) {
  const clerk = new Clerk(httpTransport(createHttp({ serverAddress: () => stack.serverUrl })));
  await clerk.signIn(await apiClient(stack, email));
  await clerk.openShift();
  return clerk;
}

async function addCustomer(till: Till, name: string) {
  await till.tap('New Customer');
  await till.fill({ Name: name });
  await till.tap(/^Save/);
  await till.sees(name);
  await till.home();
}

test('queued changes are named, a refused one is retried, and another device sees them at once', async ({
  garage,
  device,
}) => {
  const [till, second] = [await device(garage.staff.advisor), await device(garage.staff.owner)];
  await till.connection('offline');
  await addCustomer(till, 'Northside Cabs and Executive Airport Transfers Ltd');
  await addCustomer(till, 'Elm Farm');
  await till.badge().click();
  await till.sees('Offline · 2 pending');
  await till.sees('Customer: Elm Farm');
  await till.look('sync-offline');

  await till.page.route('**/api/sync/push', route =>
    route.fulfill({ status: 403, json: { message: 'The network’s filter blocked this request.' } }),
  );
  await till.connection('online');
  await till.sees('1 failed · 1 pending');
  await till.sees(/^The network’s filter blocked this request/);
  await till.look('sync-failed');

  await second.badge().click();
  await second.tap(/^Needs attention/);
  await second.sees(/holds 1 failed change$/);
  await second.look('attention-device');
  await second.home();
  await second.page.getByPlaceholder('Plate, name or phone').fill('elm');

  await till.page.unrouteAll();
  await till.tap(/^Retry Customer: Northside/);
  await till.sees('Nothing to send');
  // Far sooner than the timer, so it was the server's nudge.
  await second.sees('Elm Farm');
});

test("a queue waits through another shop's session, and goes to its own shop only", async ({
  garage,
  device,
  stack,
}) => {
  const stranger = (await newTestShop(stack)).staff.owner;
  const till = await device(garage.staff.owner);
  const signOut = async () => {
    await till.tab('Settings');
    await till.tap(/^Sign out/);
    await till.confirm(/^Sign out/);
  };
  const customersOf = async ({ email }: { email: string }) =>
    domain.recordsOf((await (await apiClient(stack, email)).pullAll()).changes, 'Customer');

  await till.connection('offline');
  await addCustomer(till, 'Elm Farm');
  for (const login of [stranger, garage.staff.advisor]) {
    await signOut();
    await till.connection('online');
    await till.signIn(login.email);
    await till.synced();
  }
  expect(await customersOf(stranger)).toEqual([]);
  expect(await customersOf(garage.staff.owner)).toMatchObject([{ name: 'Elm Farm' }]);
});

test('a first sync shows its progress, and resumes after a restart', async ({ garage, device }) => {
  await garage.seed(script => {
    const shift = sampleShift(script);
    Array.from({ length: 800 }, () => sampleSale(script, shift, [sampleLine(1000)]));
  });
  const till = await device();
  const cursors: string[] = [];
  let stalled = true;
  await till.page.route('**/sync/pull*', route => {
    const count = cursors.push(new URL(route.request().url()).searchParams.get('since'));
    return stalled && count > 2 ? undefined : route.continue();
  });
  await till.signIn(garage.staff.owner.email);
  await till.badge().click();
  await till.sees('Syncing 62%');
  await till.look('sync-first');

  stalled = false;
  await till.restart();
  await till.synced();
  expect(cursors[3]).toBe(cursors[2]);
});

test('the owner settles what two devices did twice while apart', async ({ garage, device, stack }) => {
  const [a, b] = [await otherDevice(stack, garage.staff.owner), await otherDevice(stack, garage.staff.owner)];
  const elm = await a.save('Customer', { name: 'Elm Farm' });
  const cabs = await a.save('Customer', { name: 'Northside Cabs and Executive Airport Transfers' });
  const [order, ticket, sold] = [
    await a.readyOrder(elm.id),
    await a.park(),
    await a.sell({ lines: [sampleLine(4550)] }),
  ];
  await syncInTurn(a, b);
  await a.invoice(order.id);
  await b.commit(ctx => domain.addOrderLines(ctx, b.job(order.id), [sampleLine(2500, { name: 'Wiper blades' })]));
  await b.invoice(order.id);
  for (const [clerk, owner] of [
    [a, elm],
    [b, cabs],
  ] as const) {
    await clerk.refund(sold.id);
    await clerk.sell({ ticket });
    await clerk.addVehicle('KT19 RVA', owner.id);
  }
  await syncInTurn(a, b);

  const till = await device(garage.staff.owner);
  await expect(till.badge()).toHaveText(/5 to review/);
  await till.look('attention-badge');
  await till.badge().click();
  await till.look('sync-to-review');
  await till.tap(/^Needs attention/);
  await till.sees('A ticket was charged twice');
  await till.look('attention');

  await till.tap('A plate was mistyped');
  await till.look('attention-plate');
  await till.tap('Close');
  await till.tap(cabs.name);
  await expect(till.heading('One plate has two owners')).toBeHidden();

  await till.tap('Got $45.50 back');
  await till.openShift('200');
  await expect(till.heading(/refunded twice/)).toBeHidden();

  await till.tap('Refund $10.00');
  await till.fill({ Reason: 'Charged twice' });
  await till.tap(/^Refund/);
  await till.confirm(/^Refund/);
  await till.sees(/^Print/);
  await till.tap('Back');
  await till.sees(/No money is left over/);
  await till.button('Mark as done').first().click();
  await expect(till.heading('A ticket was charged twice')).toBeHidden();
  await till.seesRow('In credit', '$125.00');
  await till.look('attention-account');

  await till.tap('Pay back');
  await till.confirm('Pay back');
  await till.sees(/^Print/);
  await till.tap('Back');
  await till.seesRow('Owes now', '$0.00');
  await till.tap('Mark as done');

  await till.tap('Do not charge');
  await till.tap('Cancel');
  await till.tap('Bill it now');
  await till.sees(/^Work not billed on/);
  await till.tap('Back');
  await till.sees('Nothing needs attention');
  await till.look('attention-empty');
  await till.home();
  await till.synced();
  await a.sync();
  expect(selectBalance(a.state, elm.id)).toBe(0);
  expect(a.state.records.Resolution.size).toBe(4);
});
