import { randomUUID } from 'node:crypto';
import { type Change, changeKey, type Held, linksOf, type Shop, type Wanted } from '@baytill/domain';
import { publish } from '../bus/publish';
import type { Db } from '../db/tables';
import { read, write, writeUnread } from './recordStatements';

export const changesTopic = (shopId: string) => `changes:${shopId}`;

/** An array of ids or other plain words. pg would escape each one. */
const words = (list: readonly (string | boolean | null)[]) => `{${list.map(String).join()}}`;

const wantedValues = ({ refs = [], links = [], customerIds = [], opIds = [] }: Wanted) => [
  words(refs.map(ref => ref.id)),
  words(refs.map(ref => ref.entity)),
  links,
  customerIds,
  words(opIds),
];

/** What is wanted and the shop's sequence number, as of one moment. */
export const readStored = async (db: Db, shopId: string, wanted: Wanted) =>
  (await read(db, [shopId, ...wantedValues(wanted)]))[0]!;

/** Each record comes once, however often it is asked for. */
export async function findRecords(db: Db, shopId: string, wanted: Wanted): Promise<Held[]> {
  const { held } = await readStored(db, shopId, wanted);
  return [...new Map(held.map(each => [changeKey(each), each])).values()];
}

export async function readShop(db: Db, shopId: string): Promise<Shop> {
  const [held] = await findRecords(db, shopId, { refs: [{ entity: 'Shop', id: shopId }] });
  return held!.record as Shop;
}

/**
 * Runs `work` in a transaction that holds the shop's sequence row. Writers of
 * one shop therefore commit in sequence order, and a reader's cursor skips nothing.
 * Once it commits, the shop's devices are told to pull.
 */
export async function withShopLock<T>(db: Db, shopId: string, work: (trx: Db) => Promise<T>): Promise<T> {
  const result = await db.transaction().execute(async trx => {
    await trx.selectFrom('shops').select('seq').where('id', '=', shopId).forNoKeyUpdate().executeTakeFirstOrThrow();
    return work(trx);
  });
  publish(db, changesTopic(shopId));
  return result;
}

type Write = Change & { opId?: string };

/** What a judgement took for granted. */
interface Premises {
  seq?: number;
  sessions?: readonly { tokenHash: string; role: string }[];
  /** For one made with nothing read: the shop's own record is this, and none of these exist. */
  unread?: { shop: Shop; absent: Wanted };
}

/**
 * Encodes records, and gives the way to store them, so that the encoding can overlap an earlier write.
 * That gives the shop's new sequence number. It stores and gives nothing if a premise no longer holds.
 */
export function commitOf(
  db: Db,
  shopId: string,
  { writes, newlyAccepted }: { writes: readonly Write[]; newlyAccepted: readonly string[] },
) {
  const links = writes.map(linksOf);
  const encoded = [
    writes.length,
    words(newlyAccepted),
    words(writes.map(({ record }) => record.id)),
    words(writes.map(({ entity }) => entity)),
    words(writes.map(({ opId }) => opId ?? randomUUID())),
    words(links.map(({ working }) => working)),
    links.map(({ link }) => link),
    words(links.map(({ customerId }) => customerId)),
    words(links.map(({ parentId }) => parentId)),
    words(links.map(({ day }) => day)),
    // A line each, so that the bodies are neither escaped here nor parsed twice there.
    writes.map(({ record }) => JSON.stringify(record)).join('\n'),
  ];
  return async ({ seq, sessions = [], unread }: Premises = {}): Promise<number | undefined> => {
    const [shop] = await (unread ? writeUnread : write)(db, [
      shopId,
      seq,
      ...encoded,
      words(sessions.map(({ tokenHash }) => tokenHash)),
      words(sessions.map(({ role }) => role)),
      ...(unread ? [JSON.stringify(unread.shop), ...wantedValues(unread.absent)] : []),
    ]);
    return shop?.seq;
  };
}

/** Stores records under the shop's next sequence numbers. Call it inside `withShopLock`. */
export async function writeRecords(trx: Db, shopId: string, writes: readonly Write[]): Promise<void> {
  await commitOf(trx, shopId, { writes, newlyAccepted: [] })();
}
