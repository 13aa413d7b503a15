import { once } from 'node:events';
import { createServer } from 'node:http';
import { printBridge } from './printerPages';

test("the bridge prints only on this machine, and only for the preview's page", async () => {
  // No socket is behind this, whatever the bridge asks of it.
  const printerAt = jest.fn(() => ({ print: async () => {} }));
  const server = createServer(printBridge(printerAt)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const send = async (host: string, site = 'same-origin') => {
    const url = `http://127.0.0.1:${server.address().port}/?host=${host}&port=9100`;
    return (await fetch(url, { method: 'PUT', headers: { 'sec-fetch-site': site }, body: 'job' })).text();
  };
  const replies = [await send('printer.invalid'), await send('localhost', 'cross-site'), await send('localhost')];
  server.close();

  expect(replies).toEqual(['Printer offline', 'Printer offline', '']);
  expect(printerAt.mock.calls).toEqual([[{ host: '127.0.0.1', port: 9100 }]]);
});
