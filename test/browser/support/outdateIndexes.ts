import type { Till } from './Till';

/** Marks a device's indexes as an older version's, with its app closed. The caller opens that again. */
export async function outdateIndexes({ page }: Till): Promise<void> {
  await page.goto(new URL('/mail', page.url()).href);
  await page.evaluate(async () => {
    const { name } = (await indexedDB.databases()).find(db => db.name!.includes('shop-'))!;
    const opening = indexedDB.open(name!);
    await new Promise(resolve => opening.addEventListener('success', resolve));
    const table = opening.result.objectStoreNames[0]!;
    const store = opening.result.transaction(table, 'readwrite').objectStore(table);
    const meta = store.get('meta');
    await new Promise(resolve => meta.addEventListener('success', resolve));
    store.put(JSON.stringify({ ...JSON.parse(meta.result), indexVersion: 0 }), 'meta');
    await new Promise(resolve => store.transaction.addEventListener('complete', resolve));
  });
}
