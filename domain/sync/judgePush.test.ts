import { randomUUID } from 'node:crypto';
import { memoryShop } from '../../test/support/memoryShop';
import { sampleLine, sampleSale, sampleScript, sampleShift } from '../../test/support/samples';
import { type Change, recordsOf, type Role } from '../records';
import { parkTicket } from '../sales';
import { PAYMENTS_DO_NOT_ADD_UP } from './actionProblem';
import { opsFor } from './stamp';

// What no screen would send. Conflicts between honest devices are in test/sync.

function setUp() {
  const { server, staff } = memoryShop();
  const script = Object.assign(sampleScript(), { now: '2026-03-01T09:00:00.000Z' });
  const send = async (role: Role, ops: ReturnType<typeof opsFor>) => {
    const { results } = await server.push(ops, server.signIn(staff[role]!.id, 'K7Q').token);
    return [...new Set(results.map(result => result.message ?? result.status))].join();
  };
  const push = (role: Role, changes: Change[]) => send(role, opsFor(changes, randomUUID));
  const park = () => script.run(ctx => parkTicket(ctx, { id: ctx.newId(), name: 'Van', lines: [sampleLine(1000)] }));
  return { server, script, send, push, park, shift: sampleShift(script) };
}

const edit = ({ entity, record }: Change, fields: object) =>
  ({ entity, record: { ...record, updatedAt: '2026-03-01T10:00:00.000Z', ...fields } }) as Change;

test('a sale is rejected whole unless its payments add up, and gains none later', async () => {
  const { server, script, push, shift } = setUp();
  const [sale, payment] = sampleSale(script, shift, [sampleLine(1000)]).changes as [Change, Change];
  const half = edit(payment, { amount: 500 });
  expect(await push('cashier', [sale])).toBe(PAYMENTS_DO_NOT_ADD_UP);
  expect(await push('cashier', [sale, half])).toBe(PAYMENTS_DO_NOT_ADD_UP);
  expect(await push('cashier', [sale, half, half])).toMatch('same payment twice');
  expect(server.all('Sale')).toEqual([]);

  expect(await push('cashier', [sale, payment])).toBe('accepted');
  expect(await push('cashier', [sale, payment])).toBe('accepted');
  expect(await push('cashier', [sale, edit(payment, { id: randomUUID() })])).toBe(PAYMENTS_DO_NOT_ADD_UP);
  expect(await push('cashier', [half])).toBe('accepted');
  expect(server.all('Payment')).toMatchObject([{ amount: 1000 }]);
});

test('a role is judged by the stored record as well as the new one', async () => {
  const { script, push, park, shift } = setUp();
  const [ticket] = park();
  const gone: Change = { entity: 'Customer', record: script.add('Customer', { name: 'Sam', deleted: true }) };
  const opened: Change = { entity: 'Shift', record: { ...shift, openingFloat: 5000 } };
  await push('owner', [ticket!, gone, opened]);

  const [sale, payment] = sampleSale(script, shift, [sampleLine(1)], { saleId: ticket!.record.id }).changes;
  expect(await push('advisor', [edit(sale!, { source: 'work_order' }), payment!])).toMatch('Only a cashier');
  expect(await push('cashier', [edit(gone, { deleted: false })])).toMatch('Only a service advisor');
  expect(await push('cashier', [edit(opened, { openingFloat: 0 })])).toMatch('Only the owner');
});

test('a sale closes the ticket that it names, whichever arrives first', async () => {
  const { server, script, push, park, shift } = setUp();
  for (const ticketFirst of [true, false]) {
    const parked = park();
    const [ticket] = recordsOf(parked, 'Sale');
    const { sale, changes } = sampleSale(script, shift, [sampleLine(1000)], { ticket });
    const actions = [parked, changes.filter(({ record }) => record.id !== ticket!.id)];
    for (const action of ticketFirst ? actions : actions.reverse()) {
      await push('cashier', action);
    }
    expect(server.get('Sale', ticket!.id).saleId).toBe(sale.id);
  }
});

test("a device cannot set the server's marks, or delete what is never deleted", async () => {
  const { server, script, push, send, shift } = setUp();
  const { changes } = sampleSale(script, shift, [sampleLine(1000)]);
  await push(
    'cashier',
    changes.map(change => edit(change, { duplicateOf: randomUUID() })),
  );
  expect([...server.all('Sale'), ...server.all('Payment')].map(record => record.duplicateOf)).toEqual([
    undefined,
    undefined,
  ]);

  const [op] = opsFor([edit({ entity: 'Shift', record: shift }, { deleted: true })], randomUUID);
  expect(await send('owner', [{ ...op!, op: 'upsert' }])).toBe('A Shift cannot be deleted.');
});

test('edits with the same stamp are settled by op id, in either order', async () => {
  const { server, script, send } = setUp();
  for (const digits of ['19', '91']) {
    const customer: Change = { entity: 'Customer', record: script.add('Customer', { name: 'Sam' }) };
    for (const digit of digits) {
      await send(
        'owner',
        opsFor([edit(customer, { name: digit })], () => digit + randomUUID().slice(1)),
      );
    }
    expect(server.get('Customer', customer.record.id).name).toBe('9');
  }
});
