import { cancelOrder, checkIn, countStock, lineFromItem } from '@baytill/domain';
import { selectCheckout } from '../../src/redux/selectors/checkout';
import { selectStanding } from '../../src/redux/selectors/stock';
import { finishPayment, forgetRecorded, holdTenders } from '../../src/redux/thunks/checkout';
import { memoryShop } from '../support/memoryShop';

/** A device with an open order for one battery at 100.00. */
async function deskWithOrder() {
  const clerk = await memoryShop().device();
  const { dispatch } = clerk;
  const item = await clerk.save('Item', {
    name: 'Battery',
    type: 'part',
    price: 10_000,
    modifierGroupIds: [],
    tracksStock: false,
  });
  const vehicle = await clerk.addVehicle('AB12 CD', (await clerk.save('Customer', { name: 'Elm Farm' })).id);
  const [{ record }] = await clerk.commit(ctx =>
    checkIn(ctx, { vehicle, lines: [lineFromItem(ctx.newId(), item, {})] }),
  );
  const checkout = () => selectCheckout(clerk.state, { kind: 'order', orderId: record.id });
  return { clerk, dispatch, item, order: clerk.job(record.id).order, checkout };
}

test('a part fitted before its item tracked stock is reserved, and leaves stock at invoicing', async () => {
  const { clerk, dispatch, item, order, checkout } = await deskWithOrder();
  await clerk.save('Item', { id: item.id, tracksStock: true });
  await clerk.commit(ctx => countStock(ctx, [{ itemId: item.id, qty: 5, at: ctx.now }], null));
  expect(selectStanding(clerk.state, item.id)).toEqual({ level: 5, reserved: 1 });

  await dispatch(finishPayment(checkout()));
  expect(selectStanding(clerk.state, item.id)).toEqual({ level: 4, reserved: 0 });
  const { timeline } = await clerk.get('WorkOrder', order.id);
  expect(timeline.map(({ status }) => status)).toEqual(['checked_in', 'in_progress', 'completed', 'invoiced']);
});

test('money kept from a cancelled order is not offered again after a crash', async () => {
  const { clerk, dispatch, order, checkout } = await deskWithOrder();
  await dispatch(holdTenders(checkout(), [{ tender: 'card', amount: 6000 }]));
  await clerk.commit(ctx => cancelOrder(ctx, order));
  const { tenders } = clerk.state;
  await dispatch(finishPayment(checkout()));

  clerk.state = { ...clerk.state, tenders };
  await dispatch(forgetRecorded());
  expect(clerk.state.tenders).toEqual({});
});
