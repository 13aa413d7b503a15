import { useMemo, useState } from 'react';

/** A first search prepares every name, so this is sought unseen while the keyboard rises. */
export const REHEARSED = 'z';

/** What `find` gives for the text in a SearchBox, which takes `box`. Memoise `find` when the list is long. */
export function useSearch<Entry>(find: (query: string) => readonly Entry[]) {
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  return {
    query,
    found: useMemo(() => find(query), [find, query]),
    box: { value: typed, onChange: setTyped, onFocus: () => find(REHEARSED) },
  };
}
