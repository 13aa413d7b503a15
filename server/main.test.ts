import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { cutConnections, runSql, siblingUrl } from '../dev/stack/database';
import { passcodeIn } from '../dev/stack/mailCatcher';
import { sampleAction } from '../test/support/everyEntity';
import { runEntry } from '../test/support/runEntry';
import { newOwner, request, untilPushWaits, withBackend } from '../test/support/testBackend';
import { openSocket } from '../test/support/testSocket';
import { readConfig } from './config';
import { withShopLock } from './sync/recordStore';

const backend = withBackend();

test('it refuses to start without its settings, and names each', async () => {
  const { code, stderr } = await runEntry('server/main.ts', [], {});
  expect(code).toBe(1);
  expect(stderr).toMatch(/^DATABASE_URL is not set.*\nSMTP_URL is not set.*\nMAIL_FROM is not set.*\n$/);
});

test.each(Object.entries({ SMTP_URL: 'mail.example.test', PORT: 'http', TRUSTED_PROXY: 'true', CORS_ORIGINS: '*' }))(
  'it refuses %s=%s',
  (name, value) => {
    const good = { DATABASE_URL: backend.databaseUrl, SMTP_URL: backend.mail.url, MAIL_FROM: 'a@example.test' };
    expect(() => readConfig({ ...good, [name]: value })).toThrow(new RegExp(`^${name} must `));
  },
);

test('it sends security headers, and lets in only the origins that it is given', async () => {
  const open = await backend.startInstance({ CORS_ORIGINS: 'https://office.example.test/' });
  const headers = async (url: string, origin: string) =>
    Object.fromEntries((await request(`${url}/health`, { headers: { origin } })).headers);
  const [byDefault, listed, unlisted] = await Promise.all([
    headers(backend.serverUrl, 'https://office.example.test'),
    headers(open.url, 'https://office.example.test'),
    headers(open.url, 'https://other.example.test'),
  ]).finally(() => open.stop());
  expect(byDefault).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
    'strict-transport-security': expect.any(String),
  });
  expect([byDefault, listed, unlisted].map(sent => sent['access-control-allow-origin'])).toEqual([
    undefined,
    'https://office.example.test',
    undefined,
  ]);
});

test('/health fails while the database refuses connections, and recovers', async () => {
  const name = new URL(backend.databaseUrl).pathname.slice(1);
  const allow = (allowed: boolean) =>
    runSql(siblingUrl(backend.databaseUrl, 'postgres'), `alter database ${name} allow_connections ${allowed}`);
  await allow(false);
  await cutConnections(backend.databaseUrl);
  const health = () => request(`${backend.serverUrl}/health`);
  expect(await health().finally(() => allow(true))).toMatchObject({ status: 503 });
  expect(await health()).toMatchObject({ status: 200 });
});

test('shutdown finishes a push in flight, and waits for no open socket', async () => {
  const server = await backend.startInstance();
  const owner = await newOwner({ ...backend, serverUrl: server.url });
  const socket = await openSocket(`${server.url}/sync/live`, { token: owner.token });
  const { pushed, stopped } = await withShopLock(backend.db, owner.shop.id, async () => {
    const push = owner.push(sampleAction('Customer', owner));
    await untilPushWaits(backend);
    const stop = server.stop('SIGTERM');
    await socket.closed;
    return { pushed: push, stopped: stop };
  });
  expect(await pushed).toMatchObject([{ status: 'accepted' }]);
  await stopped;
});

test('logs hold no passcode, token or customer data, even when the database and the mail server quote them', async () => {
  let log = '';
  const refusing = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(new Error(`${address} is unknown here`)),
  });
  await once(refusing.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${(refusing.server.address() as AddressInfo).port}`;
  const [server, mailless] = await Promise.all(
    [{}, { SMTP_URL }].map(more => backend.startInstance({ LOG_LEVEL: 'debug', ...more }, text => (log += text))),
  );
  try {
    const owner = await newOwner({ ...backend, serverUrl: server.url });
    await runSql(
      backend.databaseUrl,
      "alter table records add constraint quoting check ((body ->> 'name')::int > 0) not valid",
    );
    await owner.push(sampleAction('Customer', owner));
    await runSql(backend.databaseUrl, 'alter table records drop constraint quoting');
    await owner.call(`/nowhere/${owner.token}?name=Neill`);
    await request(`${mailless.url}/auth/start`, { body: { email: owner.user.email } });
    await Promise.all([server.stop(), mailless.stop()]);

    expect(log).toContain('"route":"/sync/push"');
    expect(log).toContain('"code":"22P02"');
    expect(log).toContain('"code":"EENVELOPE"');
    expect(log).not.toMatch(
      new RegExp(`${owner.token}|${owner.user.email}|Neill|[" ]${passcodeIn(backend.mail.mails.at(-1)!)}`),
    );
  } finally {
    await Promise.all([server.stop(), mailless.stop(), new Promise<void>(resolve => refusing.close(resolve))]);
  }
});

test('its OpenAPI describes each route, and the records that an op carries', async () => {
  const { paths } = (await request(`${backend.serverUrl}/openapi.json`)).body;
  expect(
    Object.keys(paths).filter(path => Object.values<{ summary?: string }>(paths[path]).some(route => !route.summary)),
  ).toEqual([]);
  const { requestBody, responses } = paths['/sync/push'].post;
  const { payload } = requestBody.content['application/json'].schema.properties.ops.items.properties;
  expect(payload.anyOf).toContainEqual(
    expect.objectContaining({ title: 'Customer', required: ['id', 'updatedAt', 'name'] }),
  );
  expect(Object.keys(responses)).toEqual(['200', 'default']);
});
