import { type ReactNode, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { LIST_WINDOW } from '../../constants/metrics';
import { Divider } from '../basics/Card';
import { Txt } from '../basics/Txt';
import { SearchBox } from '../form/SearchBox';
import { Row, type RowProps } from '../list/Row';
import { Dialog, type DialogProps } from './Dialog';

interface PickerProps<Entry> {
  placeholder: string;
  /** What to offer for a query, which may be empty. Memoise it when the list is long. */
  find(query: string): readonly Entry[];
  describe(entry: Entry): Omit<RowProps, 'onPress'>;
  onPick(entry: Entry): unknown;
  /** Above the matches: a row that adds what was typed, for example. */
  extra?(query: string): ReactNode;
  /** Said when there is nothing to offer and nothing is typed. */
  emptyMessage?: string;
}

function Picker<Entry>({ placeholder, find, describe, onPick, extra, emptyMessage }: PickerProps<Entry>) {
  const [query, setQuery] = useState('');
  const entries = useMemo(() => find(query), [find, query]);
  return (
    <>
      <SearchBox value={query} onChange={setQuery} placeholder={placeholder} />
      <FlatList
        {...LIST_WINDOW}
        data={entries}
        keyExtractor={(_, index) => String(index)}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<>{extra?.(query.trim())}</>}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <Row trailing={null} {...describe(item)} onPress={() => onPick(item)} />}
        ListEmptyComponent={
          <Txt size={14} tone="muted" align="center">
            {query ? 'Nothing matches.' : emptyMessage}
          </Txt>
        }
      />
    </>
  );
}

/** Chooses one from a list of any length, by search. */
export function PickerDialog<Entry>({
  title,
  onClose,
  footer,
  ...picker
}: PickerProps<Entry> & Pick<DialogProps, 'title' | 'onClose' | 'footer'>) {
  return (
    <Dialog title={title} onClose={onClose} footer={footer} scroll={false}>
      <Picker {...picker} />
    </Dialog>
  );
}
