import { SIGNED_OUT } from '@baytill/domain';
import { sampleScript } from '../../test/support/samples';
import { apiClient, newTestShop, withBackend } from '../../test/support/testBackend';
import { openSocket } from '../../test/support/testSocket';

const backend = withBackend();

async function listen({ token }: { token: string }, serverUrl = backend.serverUrl) {
  const socket = await openSocket(`${serverUrl}/sync/live`, { token });
  await socket.next();
  return socket;
}

test("a push nudges the shop's other devices on any instance, and nobody else", async () => {
  const [garage, rival] = [await newTestShop(backend), await newTestShop(backend)];
  const writer = await apiClient(backend, garage.staff.owner.email);
  const reader = await apiClient(backend, garage.staff.cashier.email);
  const second = await backend.startInstance();
  try {
    const readerEar = await listen(reader, second.url);
    const deaf = [await listen(writer), await listen(await apiClient(backend, rival.staff.owner.email))];
    const script = sampleScript();
    script.add('Customer', { name: 'Elm Farm' });
    await writer.push(script.changes);
    await readerEar.next();
    await Promise.all(deaf.map(ear => ear.drain()));
    expect(deaf.map(ear => ear.heard.length)).toEqual([1, 1]);

    await reader.call('/auth/sign-out', {});
    expect(await readerEar.closed).toBe(SIGNED_OUT);
  } finally {
    await second.stop();
  }
});

test('a write from outside the server nudges too', async () => {
  const garage = await newTestShop(backend);
  const ear = await listen(await apiClient(backend, garage.staff.owner.email));
  await garage.seed(script => script.add('Customer', { name: 'Elm Farm' }));
  expect(await ear.next()).toBe('{}');
});

test.each(['not json', 'null', '{"token":7}', '{"token":"wrong"}'])(
  'a socket that opens with %s is closed',
  async first => {
    const socket = await openSocket(`${backend.serverUrl}/sync/live`, first);
    expect(await socket.closed).toBe(SIGNED_OUT);
    expect(socket.heard).toEqual([]);
  },
);
