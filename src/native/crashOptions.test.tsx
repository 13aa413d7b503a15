import * as Sentry from '@sentry/react-native';
import { CRASH_OPTIONS } from './crashOptions';
import { createCrashReporter } from './crashReporter';

const CUSTOMER = 'Ingrid Solheim 07700900123 AB12CD';

test("an error reaches Sentry's transport with the shop and role, and nothing of the customer", async () => {
  const send = jest.fn(async () => ({}));
  const transport = () => ({ send, flush: async () => true });
  // Breadcrumbs are switched back on, to show that the allow-list stops them by itself.
  Sentry.init({
    ...CRASH_OPTIONS,
    dsn: 'https://key@sentry.invalid/1',
    maxBreadcrumbs: 10,
    enableNativeNagger: false,
    patchGlobalPromise: false,
    transport,
    integrations: all => all.filter(({ name }) => name !== 'DebugSymbolicator'),
  });
  Sentry.addBreadcrumb({ message: `Tapped ${CUSTOMER}`, data: { url: `/search?q=${CUSTOMER}` } });
  Sentry.setUser({ username: CUSTOMER });
  Sentry.setExtra('form', CUSTOMER);
  Sentry.addEventProcessor(event => ({ ...event, request: { url: `/customers?q=${CUSTOMER}`, data: CUSTOMER } }));

  const reporter = createCrashReporter(undefined);
  reporter.identify({ shopId: 'shop-1', role: 'advisor' });
  const cause = new TypeError(CUSTOMER);
  reporter.report(
    Object.assign(new Error(`Could not save ${CUSTOMER}\n    at Solheim (AB12CD)`, { cause }), { status: 500 }),
    'sync',
  );
  await jest.advanceTimersByTimeAsync(100);

  const sent = JSON.stringify(send.mock.calls);
  expect(send).toHaveBeenCalledTimes(1);
  expect(sent).toContain('"tags":{"shopId":"shop-1","role":"advisor","source":"sync","httpStatus":"500"}');
  expect(sent).toContain('"type":"TypeError"');
  expect(sent).toContain('"lineno"');
  expect(sent).not.toMatch(/Ingrid|Solheim|07700900123|AB12CD/);
});
