import { randomUUID } from 'node:crypto';
import { type Change, opsFor, type PullReply, type Shop, type SignInReply } from '@baytill/domain';
import { provisionShop, storeRecords } from '../../dev/seed/provision';
import { ShopScript } from '../../dev/seed/ShopScript';
import { devDatabaseUrl, dropDatabase, runSql, siblingUrl } from '../../dev/stack/database';
import { type Backend, startBackend } from '../../dev/stack/startBackend';
import { startSession } from '../../server/auth/sessions';
import { until } from './until';

export const newDatabaseUrl = () => siblingUrl(devDatabaseUrl(), `baytill_test_${randomUUID().slice(0, 8)}`);

/** Gives a Jest file the real server on a database of its own. */
export function withBackend(settings?: Record<string, string>): Backend {
  const backend = {} as Backend;
  const databaseUrl = newDatabaseUrl();
  beforeAll(async () => {
    Object.assign(backend, await startBackend({ databaseUrl, settings }));
  });
  afterAll(async () => {
    await backend.stop?.();
    await dropDatabase(databaseUrl);
  });
  return backend;
}

/** Resolves once the server is waiting for a shop's lock that the test holds. */
export async function untilPushWaits({ databaseUrl }: Backend): Promise<void> {
  const waiting = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await until(async () => (await runSql(databaseUrl, waiting)).length > 0);
}

/** An empty shop with its three logins. `seed` stores what a script makes. */
export async function newTestShop({ db }: Backend, details?: Partial<Shop>) {
  const { shop, staff } = await provisionShop(db, `${randomUUID().slice(0, 8)}.test`, details);
  const script = new ShopScript(shop, staff.owner);
  async function seed<T>(write: (script: ShopScript) => T): Promise<T> {
    const made = write(script);
    await storeRecords(db, shop.id, script.changes.splice(0));
    return made;
  }
  return { shop, staff, seed };
}

export type TestShop = Awaited<ReturnType<typeof newTestShop>>;

/** A GET, or a POST if there is a body: a form, or anything else as JSON. */
export async function request(
  url: string,
  { token = '', body = undefined as unknown, method = body === undefined ? 'GET' : 'POST', headers = {} } = {},
) {
  const isForm = body instanceof FormData;
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const isPdf = response.headers.get('content-type') === 'application/pdf';
  return {
    status: response.status,
    headers: response.headers,
    body: await (isPdf ? response.arrayBuffer() : response.json()),
  };
}

const newInstallation = () => ({ id: 'test', installationId: randomUUID() as string, name: 'Test phone' });

/** Signs in over HTTP with the mailed passcode. */
export async function apiClient({ serverUrl, mail }: Backend, email: string, device = newInstallation()) {
  const passcode = await mail.passcodeAfter(email, () => request(`${serverUrl}/auth/start`, { body: { email } }));
  return clientOf(serverUrl, (await request(`${serverUrl}/auth/verify`, { body: { email, passcode, device } })).body);
}

/** Skips the passcode, for tests that need many devices. */
export const quickClient = async ({ serverUrl, db }: Backend, user: { id: string }) =>
  clientOf(serverUrl, await startSession(db, user.id, { ...newInstallation(), address: '127.0.0.1' }));

export function clientOf(serverUrl: string, reply: SignInReply) {
  const call = (path: string, body?: unknown, method?: string) =>
    request(serverUrl + path, { token: reply.token, body, method });
  const pushOps = async (ops: unknown[]) => (await call('/sync/push', { ops })).body.results;
  return {
    ...reply,
    call,
    pushOps,
    /** Pushes records as one action. */
    push: (changes: Change[]) => pushOps(opsFor(changes, randomUUID)),
    async pullAll(since = '') {
      const changes: Change[] = [];
      let page = { cursor: since, hasMore: true } as PullReply;
      while (page.hasMore) {
        page = (await call(`/sync/pull?since=${page.cursor}`)).body;
        changes.push(...page.changes);
      }
      return { changes, cursor: page.cursor };
    },
  };
}

export type ApiClient = ReturnType<typeof clientOf>;

/** The owner of a new, empty shop, signed in. */
export const newOwner = async (backend: Backend) => apiClient(backend, (await newTestShop(backend)).staff.owner.email);
