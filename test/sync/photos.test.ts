import { randomBytes, randomUUID } from 'node:crypto';
import { PHOTO_LIMITS } from '@baytill/domain';
import type { Folder } from '../../src/devices/Folder';
import { selectAuthor, selectShop } from '../../src/redux/selectors/session';
import { createHttp, type Http, RequestError } from '../../src/services/http';
import { PhotoShelf, type UnsentPhotos } from '../../src/sync/PhotoShelf';
import type { SyncLink } from '../../src/sync/SyncLink';
import { httpTransport } from '../../src/sync/transport';
import { Clerk } from '../support/memoryShop';
import { newTestShop, quickClient, withBackend } from '../support/testBackend';

const backend = withBackend();
const http = createHttp({ serverAddress: () => backend.serverUrl });
const jpeg = (bytes = 300_000) => `/9j/${randomBytes(bytes).toString('base64')}`;

/** A picture's contents stand for its address. Every picture weighs `bytes`. */
function memoryFolder(bytes: number): Folder {
  const files = new Map<string, string>();
  return {
    list: async () => [...files].map(([name, contents], savedAt) => ({ name, savedAt, bytes: contents ? bytes : 0 })),
    adopt: async (uri, name) => {
      files.set(name, uri);
    },
    write: async (name, contents) => {
      files.set(name, contents);
    },
    read: async name => files.get(name),
    remove: async name => {
      files.delete(name);
    },
    locate: async name => (files.has(name) ? files.get(name) || name : null),
  };
}

async function phone(user: { id: string }, pictureBytes = 1) {
  const client = await quickClient(backend, user);
  const clerk = await new Clerk(httpTransport(http)).signIn(client);
  const folder = memoryFolder(pictureBytes);
  const session = () => ({ user: selectAuthor(clerk.state), shop: selectShop(clerk.state), people: [client.user] });
  const link = { db: clerk.db, tokens: clerk.tokens, newId: () => randomUUID() as string, session } as SyncLink;
  const self = {
    client,
    clerk,
    folder,
    network: http,
    unsent: {} as UnsentPhotos,
    shelf: undefined as PhotoShelf,
    restart() {
      self.shelf = new PhotoShelf(
        link,
        call => self.network(call),
        folder,
        unsent => (self.unsent = unsent),
      );
      return self.shelf.tidy();
    },
    async take(picture = jpeg()) {
      let id: string;
      const createdAt = new Date().toISOString();
      await self.shelf.add([picture], async ([filed]) => {
        id = filed;
        return id && clerk.save('Photo', { id, orderId: randomUUID(), stage: 'check_in', createdAt });
      });
      return { id, picture };
    },
    sync: () => clerk.sync().then(() => self.shelf.send()),
  };
  await self.restart();
  await self.sync();
  return self;
}

let staff: Awaited<ReturnType<typeof newTestShop>>['staff'];
let a: Awaited<ReturnType<typeof phone>>;
let b: typeof a;
const stored = (id: string) => backend.db.selectFrom('photos').select('id').where('id', '=', id).execute();

beforeEach(async () => {
  ({ staff } = await newTestShop(backend));
  [a, b] = [await phone(staff.advisor), await phone(staff.owner)];
});

test.each<[string, Http]>([
  ['its reply is lost', call => http(call).then(() => Promise.reject(new RequestError('No connection.')))],
  ['a Wi-Fi sign-in page answers', async () => '<html>' as never],
])('a picture stays unsent through a restart when %s, and then arrives once', async (_name, network) => {
  const { id, picture } = await a.take();
  await expect(b.shelf.open(id)).rejects.toThrow('has not uploaded it yet');
  a.network = network;
  await expect(a.sync()).rejects.toThrow(RequestError);
  await a.restart();
  expect(a.unsent).toEqual({ [id]: {} });

  a.network = http;
  await a.sync();
  await b.sync();
  expect(a.unsent).toEqual({});
  expect(await b.shelf.open(id)).toBe(picture);
});

test('another shop can neither fetch nor replace a picture', async () => {
  const { id, picture } = await a.take();
  await a.sync();
  const rival = await phone((await newTestShop(backend)).staff.owner);
  await rival.clerk.save('Photo', await a.clerk.get('Photo', id));
  await rival.sync();
  expect((await rival.client.call(`/photos/${id}`)).status).toBe(404);
  await rival.client.call(`/photos/${id}`, { picture: jpeg() }, 'PUT');
  await b.client.call(`/photos/${id}`, { picture: jpeg() }, 'PUT');
  expect((await b.client.call(`/photos/${id}`)).body).toEqual({ picture });
});

test.each([
  ['must be a JPEG or PNG', () => Buffer.from('<svg/>').toString('base64')],
  ['limited to 6 MB', () => jpeg(PHOTO_LIMITS.bytes)],
])('the device and the server both say that a photo %s', async (reason, picture) => {
  await expect(a.take(picture())).rejects.toThrow(reason);
  expect(await a.folder.list()).toEqual([]);
  const { id } = await a.take();
  await a.clerk.sync();
  expect((await a.client.call(`/photos/${id}`, { picture: picture() }, 'PUT')).body.message).toContain(reason);
});

test('a refused picture is kept with its reason, holds up no other, and goes on a retry', async () => {
  const [first, second] = [await a.take(), await a.take()];
  a.network = call => (call.url.endsWith(first.id) ? Promise.reject(new RequestError('Too large.', 413)) : http(call));
  await a.sync();
  expect(a.unsent).toEqual({ [first.id]: { refusal: 'Too large.' } });
  expect(await stored(second.id)).toHaveLength(1);
  a.network = http;
  await a.shelf.retry();
  expect(await stored(first.id)).toHaveLength(1);
});

test('a deleted photo leaves the server and every device', async () => {
  const { id, picture } = await a.take();
  await a.sync();
  await b.sync();
  await b.clerk.save('Photo', { id, deleted: true });
  await b.sync();
  await a.client.call(`/photos/${id}`, { picture }, 'PUT');
  await a.sync();
  await a.restart();
  expect([await stored(id), await a.folder.list()]).toEqual([[], []]);
});

test('past the limit the oldest sent pictures go, and never an unsent one', async () => {
  const full = await phone(staff.advisor, PHOTO_LIMITS.keptBytes / 2);
  const [oldest] = [await full.take(), await full.take(), await full.take()];
  const holdsOldest = async () => (await full.folder.list()).some(({ name }) => name.startsWith(oldest.id));
  expect(await holdsOldest()).toBe(true);
  await full.sync();
  expect([await holdsOldest(), (await full.folder.list()).length]).toEqual([false, 2]);
  expect(await full.shelf.open(oldest.id)).toBe(oldest.picture);
});

test('a server that has lost a picture gets it back from a device that kept it', async () => {
  const { id } = await a.take();
  await a.sync();
  await backend.db.deleteFrom('photos').where('id', '=', id).execute();
  await a.restart();
  await a.sync();
  expect(await stored(id)).toHaveLength(1);
});

test('a photo uploads while a cashier has the shared device', async () => {
  const { id, picture } = await a.take();
  await a.clerk.signIn(await quickClient(backend, staff.cashier));
  await a.sync();
  expect(a.unsent).toEqual({});
  await b.sync();
  expect(await b.shelf.open(id)).toBe(picture);
});
