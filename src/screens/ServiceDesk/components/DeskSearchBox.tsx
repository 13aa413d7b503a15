import { normalisePlate } from '@baytill/domain';
import { memo, startTransition, useState } from 'react';
import { SearchBox } from '../../../components';
import type { Opener } from '../hooks/useDetailOpener';
import { useSureMatch } from '../hooks/useSureMatch';

/** A sign alone, such as the + that starts a number, is not yet a search. */
const asQuery = (typed: string) => (normalisePlate(typed) ? typed.trim() : '');

interface DeskSearchBoxProps {
  open: Opener;
  onQuery(query: string): void;
  onFocusChange(focused: boolean): void;
}

/** It keeps its own text, so that a key shows at once and the rest of the screen follows. */
export const DeskSearchBox = memo(({ open, onQuery, onFocusChange }: DeskSearchBoxProps) => {
  const [typed, setTyped] = useState('');
  const openSureMatch = useSureMatch(open);

  function type(text: string) {
    setTyped(text);
    startTransition(() => onQuery(asQuery(text)));
  }

  return (
    <SearchBox
      placeholder="Plate, name or phone"
      value={typed}
      onChange={type}
      onFocus={() => startTransition(() => onFocusChange(true))}
      onBlur={() => startTransition(() => onFocusChange(false))}
      onSubmitEditing={() => asQuery(typed) && openSureMatch(asQuery(typed))}
    />
  );
});
