import fc from 'fast-check';
import { createNameSorter, createSearch, foldText, sortByName } from './search';

type Entry = { name: string };

const name = fc.string({ unit: fc.constantFrom(...'abAé ß-1Ж'), maxLength: 5 });
const edit = fc.record({ at: fc.nat(20), removed: fc.nat(3), added: fc.array(fc.record({ name }), { maxLength: 6 }) });
const keys = (entries: readonly Entry[]) => entries.map(entry => foldText(entry.name));

test('a list that is edited is searched and sorted as a fresh one would be', () => {
  fc.assert(
    fc.property(fc.array(edit), fc.constantFrom('a', 'e', 'ss', 'b1', 'ж'), (edits, query) => {
      const search = createSearch<Entry>(entry => [entry.name]);
      const sort = createNameSorter<Entry>();
      let list: Entry[] = [];
      for (const { at, removed, added } of edits) {
        list = [...list.slice(0, at), ...added, ...list.slice(at + removed)];
        expect(new Set(search(list, query))).toEqual(
          new Set(list.filter(entry => foldText(entry.name).includes(query))),
        );
        expect(keys(sort(list))).toEqual(keys(list).sort());
        expect(keys(sortByName(list))).toEqual(keys(list).sort());
      }
    }),
    { seed: 8 },
  );
});

test('a search finds the same whatever was sought before it', () => {
  const key = fc.constantFrom(...'abe 1', 'backspace');
  fc.assert(
    fc.property(fc.array(fc.record({ name }), { minLength: 30 }), fc.array(key), (list, pressed) => {
      const newSearch = () => createSearch<Entry>(entry => [entry.name]);
      const search = newSearch();
      let query = '';
      for (const each of pressed) {
        query = each === 'backspace' ? query.slice(0, -1) : query + each;
        expect(search(list, query)).toEqual(newSearch()(list, query));
      }
    }),
    { seed: 8 },
  );
});
