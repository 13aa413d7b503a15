import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { askForMail, type Mail, recordsOf } from '@baytill/domain';
import getPort from 'get-port';
import { sql } from 'kysely';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { sampleLine, sampleSale, sampleScript, sampleShift } from '../../test/support/samples';
import { clientOf, newTestShop, quickClient, withBackend } from '../../test/support/testBackend';
import { until } from '../../test/support/until';
import { afterRestore } from '../admin/afterRestore';
import { findRecords } from '../sync/recordStore';

const backend = withBackend({ LOG_LEVEL: 'error' });

async function newCustomer(name = 'Test Garage') {
  const { shop, staff, seed } = await newTestShop(backend, { name });
  const { sale } = await seed(script => sampleSale(script, sampleShift(script), [sampleLine(1100)]));
  const request = { document: 'invoice', subjectId: sale.id, to: `${shop.id}@example.test` } as const;
  const stored = async ({ id }: Mail) =>
    recordsOf(await findRecords(backend.db, shop.id, { refs: [{ entity: 'Mail', id }] }), 'Mail')[0];
  return {
    shop,
    staff,
    request,
    ask: (more = {}) =>
      seed(
        script =>
          recordsOf(
            script.run(ctx => askForMail({ ...ctx, now: new Date().toISOString() }, { ...request, ...more })),
            'Mail',
          )[0],
      ),
    outcome: (mail: Mail) => until(async () => (await stored(mail)).delivery),
    inbox: () => backend.mail.mails.filter(({ to }) => to.includes(request.to)),
  };
}

const letClaimsLapse = () =>
  backend.db
    .updateTable('mail_claims')
    .set({ held_until: new Date(0) })
    .execute();

/** Runs `work` while the only instance has another mail server, or one that is down. Then that instance is killed. */
async function withMailServer<T>(options: SMTPServerOptions | 'down', work: () => Promise<T>): Promise<T> {
  const port = await getPort();
  const smtp =
    options === 'down'
      ? undefined
      : new SMTPServer({
          authOptional: true,
          disabledCommands: ['STARTTLS'],
          disableReverseLookup: true,
          closeTimeout: 100,
          ...options,
        });
  await (smtp && once(smtp.on('error', () => {}).listen(port, '127.0.0.1'), 'listening'));
  await backend.stopServer();
  const instance = await backend.startInstance({ SMTP_URL: `smtp://127.0.0.1:${port}` });
  try {
    return await work();
  } finally {
    await instance.stop('SIGKILL');
    smtp?.close();
    await letClaimsLapse();
    await backend.startServer();
  }
}

test('two instances send each mail once, though it is pushed to both', async () => {
  const { shop, staff, request, outcome, inbox } = await newCustomer('<b>Bob</b>\r\nBcc: thief@example.test');
  const second = await backend.startInstance();
  const cashier = await quickClient(backend, staff.cashier);
  const script = Object.assign(sampleScript(), { shop, author: staff.cashier });
  const asked = Array.from({ length: 8 }, () => script.run(ctx => askForMail(ctx, request)));
  await Promise.all([cashier, clientOf(second.url, cashier)].flatMap(client => asked.map(client.push)));
  const outcomes = await Promise.all(recordsOf(asked.flat(), 'Mail').map(outcome));
  await second.stop();
  expect(outcomes.map(({ state }) => state)).toEqual(Array(8).fill('sent'));
  expect(inbox()).toHaveLength(8);
  expect(inbox()[0]).toMatchObject({
    to: request.to,
    subject: 'Invoice K7Q-1 from <b>Bob</b> Bcc: thief@example.test',
    attachments: [{ filename: 'Invoice K7Q-1.pdf', contentType: 'application/pdf' }],
  });
});

test('a mail waits while the mail server is down, and goes once after a restart', async () => {
  const { ask, outcome, inbox } = await newCustomer();
  const mail = await withMailServer('down', async () => {
    const asked = await ask();
    const putOff = backend.db.selectFrom('mail_claims').select('id').where('id', '=', asked.id);
    await until(() => putOff.where('held_until', '<', new Date(Date.now() + 60_000)).executeTakeFirst());
    return asked;
  });
  expect(await outcome(mail)).toMatchObject({ state: 'sent' });
  expect(inbox()).toHaveLength(1);
});

test('a mail whose instance died while sending is not repeated, until someone tries again', async () => {
  const { ask, outcome, inbox } = await newCustomer();
  let taken = false;
  const mail = await withMailServer({ onData: stream => stream.resume().on('end', () => (taken = true)) }, async () => {
    const asked = await ask();
    await until(async () => taken);
    return asked;
  });
  expect(await outcome(mail)).toMatchObject({ state: 'failed', message: expect.stringMatching(/may have arrived/) });
  expect(await outcome(await ask(mail))).toMatchObject({ state: 'sent' });
  expect(inbox()).toHaveLength(1);
});

test('an address that is refused fails at once', async () => {
  const { ask, outcome } = await newCustomer();
  const refusing: SMTPServerOptions = { onRcptTo: (_address, _session, done) => done(new Error('No such user')) };
  const { message } = await withMailServer(refusing, async () => outcome(await ask()));
  expect(message).toBe('The mail server refused it. Check the address.');
});

test("a mail fails with the reason for another shop's sale, and past the day's limit", async () => {
  const [{ shop, ask, outcome, inbox }, rival] = [await newCustomer(), await newCustomer()];
  expect((await outcome(await ask({ subjectId: rival.request.subjectId }))).message).toMatch(/has not reached/);
  const key = `document-mail:${createHash('sha256').update(shop.id).digest('base64url')}`;
  await sql`update rate_limits set points = 1000 where key = ${key}`.execute(backend.db);
  expect((await outcome(await ask())).message).toMatch(/1000 e-mails a day/);
  expect(inbox()).toEqual([]);
  expect(await rival.outcome(await rival.ask())).toMatchObject({ state: 'sent' });
});

test('a mail that a backup holds as waiting is not sent after the restore', async () => {
  const { ask, outcome, inbox } = await newCustomer();
  await backend.stopServer();
  const mail = await ask();
  await afterRestore(backend.db);
  await backend.startServer();
  expect((await outcome(mail)).message).toMatch(/^The server was restored/);
  expect(await outcome(await ask())).toMatchObject({ state: 'sent' });
  expect(inbox()).toHaveLength(1);
});
