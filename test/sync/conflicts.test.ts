import * as domain from '@baytill/domain';
import { selectConflicts } from '../../src/redux/selectors/conflicts';
import { selectDues } from '../../src/redux/selectors/dues';
import { retryFailed } from '../../src/sync/pushQueue';
import { type Clerk, memoryShop, syncInTurn } from '../support/memoryShop';
import { sampleLine } from '../support/samples';

let shop: ReturnType<typeof memoryShop>;
let a: Clerk;
let b: Clerk;
let customer: domain.Customer;

beforeEach(async () => {
  shop = memoryShop();
  [a, b] = [await shop.device(), await shop.device()];
  customer = await shared(a.save('Customer', { name: 'Elm Farm' }));
});

async function shared<T>(making: Promise<T>): Promise<T> {
  const made = await making;
  await syncInTurn(a, b);
  return made;
}

const conflictKinds = (device: Clerk) => selectConflicts(device.state).map(({ kind }) => kind);
const paymentMarks = (saleId: string) =>
  shop.server
    .all('Payment')
    .filter(payment => payment.saleId === saleId)
    .map(payment => payment.duplicateOf);

describe.each([
  ['A syncs first', () => syncInTurn(a, b)],
  ['B syncs first', () => syncInTurn(b, a)],
])('when %s', (_name, meet) => {
  test("a ticket that A charged does not come back through B's later edit", async () => {
    const ticket = await shared(a.park());
    const sale = await a.sell({ ticket, lines: ticket.lines });
    await b.park([sampleLine(7777)], ticket);
    await meet();
    expect(shop.server.all('Sale').filter(domain.isFinishedSale)).toMatchObject([
      { id: sale.id, status: 'paid', total: 1000 },
    ]);
    expect([a.state.records.Sale.size, b.state.records.Sale.size]).toEqual([0, 0]);
  });

  test("A's invoice stands against B's later cancellation and edit of its line", async () => {
    const order = await shared(a.readyOrder(customer.id));
    const sale = await a.invoice(order.id);
    await b.save('WorkOrderLine', { id: order.lineId, qty: 3, deleted: true });
    await b.commit(ctx => domain.cancelOrder(ctx, b.job(order.id).order));
    await meet();
    expect(await b.get('WorkOrder', order.id)).toMatchObject({ status: 'invoiced', saleId: sale.id });
    const line = await b.get('WorkOrderLine', order.lineId);
    expect([line.qty, Boolean(line.deleted), line.notBilled]).toEqual([1, false, undefined]);
  });

  test("A's cancellation stands against B's later edit", async () => {
    const order = await shared(a.readyOrder(customer.id));
    await a.commit(ctx => domain.cancelOrder(ctx, a.job(order.id).order));
    await b.save('WorkOrder', { id: order.id, complaint: 'Also the wipers' });
    await meet();
    expect((await b.get('WorkOrder', order.id)).status).toBe('cancelled');
  });

  test("B's real close replaces A's giving up on the shift", async () => {
    const shift = b.shift();
    await b.commit(ctx => domain.closeShift(ctx, shift, {}, 5000));
    await a.commit(ctx => domain.abandonShift(ctx, shift));
    await meet();
    const closed = await a.get('Shift', shift.id);
    expect([closed.counted, closed.abandoned]).toEqual([5000, undefined]);
  });

  test("B's line that missed A's invoice is not billed, until the owner bills it on a new order", async () => {
    const order = await shared(a.readyOrder(customer.id));
    await a.invoice(order.id);
    await b.commit(ctx => domain.addOrderLines(ctx, b.job(order.id), [sampleLine(2500, { name: 'Wipers' })]));
    await b.commit(ctx => domain.addOrderLines(ctx, b.job(order.id), [sampleLine(9900)], 'declined'));
    await meet();
    const late = shop.server.all('WorkOrderLine').filter(line => line.notBilled);
    expect(late).toMatchObject([{ name: 'Wipers' }]);
    expect(conflictKinds(a)).toEqual(['lines']);

    const invoiced = await a.get('WorkOrder', order.id);
    const vehicle = await a.get('Vehicle', invoiced.vehicleId);
    const [followUp] = await a.commit(ctx => domain.billLateLines(ctx, invoiced, vehicle, late));
    expect(await a.invoice(followUp.record.id)).toMatchObject({ total: 2500, customerId: customer.id });
    await meet();
    expect(conflictKinds(b)).toEqual([]);
  });

  test.each([
    ['owes', () => b.sell({ customer, tenders: [{ tender: 'on_account', amount: 1000 }] }), false],
    ['has an open order', () => b.readyOrder(customer.id), false],
    ['only paid cash', () => b.sell({ customer }), true],
  ])('a customer whom A deleted and who %s on B', async (_case, deal, staysDeleted) => {
    await deal();
    await a.save('Customer', { id: customer.id, deleted: true });
    await meet();
    expect([a, b].map(device => device.state.records.Customer.get(customer.id).deleted)).toEqual([
      staysDeleted,
      staysDeleted,
    ]);
  });

  test('a restored customer gets back the vehicles deleted with them, and not one scrapped before', async () => {
    const [scrapped, van] = [await a.addVehicle('OLD 1', customer.id), await a.addVehicle('VAN 1', customer.id)];
    await shared(a.save('Vehicle', { id: scrapped.id, deleted: true }));
    await b.sell({ customer, tenders: [{ tender: 'on_account', amount: 1000 }] });
    const ties = { dues: 0, hasOpenOrder: false, vehicles: [van], inWorkshop: new Set<string>() };
    await a.commit(ctx => domain.deleteCustomer(ctx.shop, customer, ties));
    await meet();
    expect([scrapped, van].map(({ id }) => a.state.records.Vehicle.get(id).deleted)).toEqual([true, false]);
  });

  test("B's vehicle stands alone when A deletes its own of the same plate unawares", async () => {
    const [mine, theirs] = [await a.addVehicle('AB12 CD'), await b.addVehicle('AB12 CD')];
    await a.sync();
    await a.save('Vehicle', { id: mine.id, deleted: true });
    await meet();
    const standing = await a.get('Vehicle', theirs.id);
    expect([standing.deleted, standing.mergedInto]).toEqual([undefined, undefined]);
  });
});

describe('one plate on two devices', () => {
  const plate = (text: string) => ({ plate: text, plateNorm: domain.normalisePlate(text) });

  test('the later is merged into the earlier, and no write of a device undoes or fakes that', async () => {
    const [first, later] = [await a.addVehicle('ab-12 cd', customer.id), await b.addVehicle('AB12CD')];
    await syncInTurn(a, b);
    expect(conflictKinds(a)).toEqual(['owners']);
    await b.save('Vehicle', { id: later.id, mergedInto: null, colour: 'Red' });
    await b.save('Vehicle', { id: first.id, mergedInto: later.id });
    await syncInTurn(b, a);
    const vehicles = [await a.get('Vehicle', first.id), await a.get('Vehicle', later.id)];
    expect(vehicles.map(({ mergedInto }) => mergedInto)).toEqual([undefined, first.id]);

    await a.commit(() => domain.chooseOwner(vehicles, later.customerId));
    expect(conflictKinds(a)).toEqual([]);
  });

  test('an edit onto a taken plate merges, and correcting it parts them', async () => {
    const edited = await shared(b.addVehicle('OLD 1'));
    const holder = await a.addVehicle('AB12 CD');
    await shared(b.save('Vehicle', { id: edited.id, ...plate('AB12 CD') }));
    expect(shop.server.get('Vehicle', edited.id).mergedInto).toBe(holder.id);
    await shared(b.save('Vehicle', { id: edited.id, ...plate('AB12 CE') }));
    expect(shop.server.get('Vehicle', edited.id).mergedInto).toBeUndefined();
  });

  test('a new plate for the merged vehicle keeps both histories together', async () => {
    const [first, later] = [await a.addVehicle('AB12 CD'), await shared(b.addVehicle('AB12 CD'))];
    await shared(a.save('Vehicle', { id: first.id, ...plate('BO55 MAN') }));
    expect(shop.server.get('Vehicle', later.id)).toMatchObject({ plate: 'BO55 MAN', mergedInto: first.id });
  });
});

describe('charged or refunded twice', () => {
  test('two refunds that reach the server before their sale are judged once it arrives', async () => {
    const { server } = shop;
    const sale = await a.sell();
    await b.db.takePulled(await a.everyRecord(), {});
    const refunds = [await a.refund(sale.id), await b.refund(sale.id)];
    server.rejects = op => op.entityId === sale.id && 'Held up';
    await syncInTurn(a, b);

    server.rejects = () => false;
    await retryFailed(a.db);
    await syncInTurn(a, b);
    const marksOf = ({ id }: domain.Refund) =>
      [server.get('Refund', id), ...server.all('Payment').filter(payment => payment.refundId === id)].map(
        record => record.duplicateOf,
      );
    expect(refunds.map(marksOf)).toEqual([
      [undefined, undefined],
      [refunds[0].id, refunds[0].id],
    ]);
  });

  test("the later invoice adds no debt, and its money pays the customer's dues", async () => {
    const order = await shared(a.readyOrder(customer.id));
    const first = await a.invoice(order.id, { tenders: [] });
    const second = await shared(b.invoice(order.id, { tenders: [{ tender: 'card', amount: 6000 }] }));
    expect((await b.get('Sale', second.id)).duplicateOf).toBe(first.id);
    expect((await b.get('WorkOrder', order.id)).saleId).toBe(first.id);
    expect(paymentMarks(second.id)).toEqual([first.id, first.id]);
    expect([a, b].map(device => selectDues(device.state, customer.id))).toEqual([4000, 4000]);
  });

  test("a duplicate's refund is marked too, even when it arrives first, and is no second conflict", async () => {
    const ticket = await shared(a.park());
    const [first, second] = [await a.sell({ ticket }), await b.sell({ ticket })];
    shop.server.rejects = op => op.entityId === second.id && 'Not now.';
    const refund = await shared(b.refund(second.id));
    shop.server.rejects = () => false;
    await shared(retryFailed(b.db));
    expect(shop.server.get('Refund', refund.id).duplicateOf).toBe(first.id);
    expect(paymentMarks(second.id)).toEqual([first.id, first.id]);
    await a.restart();
    expect(conflictKinds(a)).toEqual(['charge']);
  });

  test('refunds of different units both stand, and one of the same units is a duplicate', async () => {
    const sale = await shared(a.sell({ customer, lines: [sampleLine(1000, { qty: 3 })] }));
    await shared(Promise.all([a.refund(sale.id), b.refund(sale.id)]));
    expect(conflictKinds(a)).toEqual([]);
    await shared(Promise.all([a.refund(sale.id), b.refund(sale.id)]));
    expect(selectConflicts(a.state)).toMatchObject([{ refund: { prefix: 'D2', number: 2 } }]);
    expect(selectDues(a.state, customer.id)).toBe(1000);
  });

  test("a correction that arrives before its duplicate refund gets that refund's mark", async () => {
    const sale = await shared(a.sell());
    const [first, second] = [await a.refund(sale.id), await b.refund(sale.id)];
    const [paid] = domain.recordsOf(await b.db.read.children([second.id]), 'Payment');
    shop.server.rejects = op => op.entityId === second.id && 'Not now.';
    await shared(b.commit(ctx => domain.correctPayment(ctx, paid, [], { tender: 'card' })));
    shop.server.rejects = () => false;
    await shared(retryFailed(b.db));
    const payments = shop.server.all('Payment').filter(({ refundId }) => refundId === second.id);
    expect(payments.map(({ duplicateOf }) => duplicateOf)).toEqual([first.id, first.id, first.id]);
  });

  test("money got back from a walk-in's duplicate refund squares the drawer", async () => {
    const sale = await shared(a.sell());
    const [, second] = await shared(Promise.all([a.refund(sale.id), b.refund(sale.id)]));
    const payments = domain.recordsOf(await b.db.read.children([second.id]), 'Payment');
    await shared(b.commit(ctx => domain.takeBackRefund(ctx, second, payments, b.shift())));
    expect(domain.summariseShift(b.shift(), await a.db.read.index('shiftTotals', b.shift().id)).expected).toBe(5000);
    expect(conflictKinds(a)).toEqual([]);
  });
});

test('an edit that was rejected, then accepted just before a restore, is sent again', async () => {
  const { server } = shop;
  const restore = server.backUp();
  server.rejects = () => 'Not now.';
  await shared(a.save('Customer', { id: customer.id, name: 'Elm Farm Dairy' }));
  server.rejects = () => false;
  server.before = ({ route }) => route === 'pull' && restore();
  await retryFailed(a.db);
  await expect(a.sync()).rejects.toMatchObject({ status: 401 });

  server.before = () => {};
  await shop.signIn(a, 'owner');
  await a.sync();
  expect(server.get('Customer', customer.id).name).toBe('Elm Farm Dairy');
});

test('the currency locks at the first sale, and the rest of a stale edit still applies', async () => {
  await a.sell();
  await shared(b.save('Shop', { id: shop.server.shop.id, name: 'Tokyo Motors', currency: 'JPY', currencyDigits: 0 }));
  expect(await b.get('Shop', shop.server.shop.id)).toMatchObject({
    name: 'Tokyo Motors',
    currency: 'USD',
    currencyDigits: 2,
    currencyLocked: true,
  });
});

test("a day's ordinary work is judged with one read", async () => {
  const order = await a.readyOrder(customer.id);
  await a.refund((await a.invoice(order.id, { tenders: [] })).id);
  await a.sell({ ticket: await a.park() });
  await a.save('Customer', { id: customer.id, deleted: true });
  shop.server.finds = 0;
  await a.sync();
  expect([shop.server.finds, a.db.queue]).toEqual([1, []]);
});
