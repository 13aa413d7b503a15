import { MemoryStore } from '../../test/support/MemoryStore';
import { keepList, MOST_KEPT, readKeptList } from './keptLists';

test('the list fetched longest ago makes room', async () => {
  const store = new MemoryStore();
  for (let make = 0; make < MOST_KEPT; make++) {
    await keepList(store, 'makes', [`Fetch ${make}`]);
    await keepList(store, `make ${make}`, ['Van']);
  }
  expect(await readKeptList(store, 'makes')).toEqual([`Fetch ${MOST_KEPT - 1}`]);
  expect(await readKeptList(store, 'make 0')).toEqual([]);
  expect(await readKeptList(store, 'make 1')).toEqual(['Van']);
});
