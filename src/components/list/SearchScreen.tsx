import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { useSearch } from '../form/useSearch';
import { Screen } from '../frame/Screen';
import type { ListFrameProps } from './ListScreen';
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
  const above = header && (
    <>
      {header}
      {!query && overview}
    </>
  );
  return <SearchList {...list} box={{ ...box, placeholder }} entries={found} header={above} />;
}

/** An inner screen that is one list with its search. A key draws the list again, and not the screen around it. */
export function SearchScreen<Entry extends { id: string }>({
  title,
  actions,
  footer,
  ...finder
}: FinderProps<Entry> & ListFrameProps) {
  return (
    <Screen title={title} actions={actions} footer={footer} scroll={false}>
      <Finder {...finder} />
    </Screen>
  );
}
