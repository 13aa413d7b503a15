import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { useSearch } from '../form/useSearch';
import { asScreen } from './ListScreen';
import { SearchList, type SearchListProps } from './SearchList';

interface FinderProps<Entry> extends Omit<SearchListProps<Entry>, 'box' | 'entries'> {
  placeholder: string;
  /** What to list for a query, which may be empty. Memoise it when the list is long. */
  find(query: string): readonly Entry[];
  /** Follows the header until something is typed. */
  overview?: ReactNode;
  /** Holds the query, for a button that starts from it. */
  queryRef?: Ref<string>;
}

function Finder<Entry extends { id: string }>({
  placeholder,
  find,
  header,
  overview,
  queryRef,
  ...list
}: FinderProps<Entry>) {
  const { query, found, box } = useSearch(find);
  useImperativeHandle(queryRef, () => query, [query]);
  const above = (header || overview) && (
    <>
      {header}
      {!query && overview}
    </>
  );
  return <SearchList {...list} box={{ ...box, placeholder }} entries={found} header={above} />;
}

/** An inner screen that is one list with its search. A key draws the list again, and not the screen around it. */
export const SearchScreen = asScreen(Finder);
