import { memoryShop } from '../../test/support/memoryShop';
import type { Change } from '../records';
import { describeAction } from './describe';

test('each queued action is named as a person would name it', async () => {
  const device = await memoryShop().device();
  const { id } = await device.save('Customer', { name: 'Elm Farm' });
  await device.refund((await device.invoice((await device.readyOrder(id)).id)).id);
  await device.sell({ ticket: await device.park() });
  await device.save('Customer', { id, deleted: true });

  const actions = device.db.queue.map(({ ops }) =>
    ops.map(op => ({ entity: op.entity, record: op.payload }) as Change),
  );
  expect(actions.map(describeAction)).toEqual([
    { title: 'Customer: Elm Farm' },
    { title: expect.stringMatching(/^Vehicle \w{7}$/) },
    { title: 'Work order D1-1' },
    { title: 'Work order D1-1' },
    { title: 'Sale D1-1', amount: 10_000 },
    { title: 'Refund D1-1', amount: 10_000 },
    { title: 'Ticket Red van', amount: 1000 },
    { title: 'Sale D1-2', amount: 1000 },
    { title: 'Customer: Elm Farm (deleted)' },
  ]);
});
