import fc from 'fast-check';
import { createSearch, foldText, wordsOf } from './search';

const search = createSearch<{ name: string }>(({ name }) => [name]);
const entries = ['Café Müller', 'Müller & Sons', 'Nguyễn Đức', 'Масло моторное', 'AB-12 CD'].map(name => ({ name }));

test.each([
  ['MULLER', ['Müller & Sons', 'Café Müller']],
  ['muller cafe', ['Café Müller']],
  ['nguyen duc', ['Nguyễn Đức']],
  ['масло', ['Масло моторное']],
  ['ab12cd', ['AB-12 CD']],
  ['zzz', []],
])('%s finds %j', (query, names) => {
  expect(search(entries, query).map(({ name }) => name)).toEqual(names);
});

test('lists that are searched in turn, key by key and back again, keep their own matches', () => {
  const lists = [
    ['abc', 'ab', 'b'],
    ['c', 'b', 'xab', 'xabc'],
  ].map(names => names.map(name => ({ name })));
  for (const query of ['a', 'ab', 'abc', 'ab', 'b', 'c']) {
    for (const list of lists) {
      expect(new Set(search(list, query))).toEqual(new Set(list.filter(({ name }) => name.includes(query))));
    }
  }
});

test('a search finds just the entries that have every word, each once', () => {
  const text = fc.string({ unit: fc.constantFrom(...'abßÉ1 -'), maxLength: 6 });
  fc.assert(
    fc.property(fc.array(fc.record({ name: text }), { maxLength: 12 }), text, (list, query) => {
      const wanted = list.filter(({ name }) => wordsOf(query).every(word => foldText(name).includes(word)));
      const found = search(list, query);
      expect(found.toSorted((a, b) => list.indexOf(a) - list.indexOf(b))).toEqual(wanted);
    }),
    { seed: 1, numRuns: 500 },
  );
});
