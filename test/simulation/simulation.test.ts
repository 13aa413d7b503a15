import { simulate } from './simulate';

test('short histories end with every phone equal to the server, and meet every kind of conflict', async () => {
  const { failures, marked } = await simulate({ count: 100 });
  expect(failures).toEqual([]);
  expect(Object.keys(marked).sort()).toEqual(['Payment', 'Refund', 'Sale', 'Vehicle', 'WorkOrderLine']);
});

test('so do long ones', async () => {
  expect((await simulate({ count: 8, steps: 400 })).failures).toEqual([]);
});
