import { memo, type ReactNode } from 'react';
import { Divider } from '../basics/Card';
import { Txt } from '../basics/Txt';
import { SearchBox } from '../form/SearchBox';
import { useSearch } from '../form/useSearch';
import { ResultList } from '../list/ResultList';
import { LOWEST_ROW, Row, type RowProps } from '../list/Row';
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

function ChoiceRow<Entry>({
  entry,
  describe,
  onPick,
}: { entry: Entry } & Pick<PickerProps<Entry>, 'describe' | 'onPick'>) {
  return <Row trailing={null} {...describe(entry)} onPress={() => onPick(entry)} />;
}

const Choice = memo(ChoiceRow) as typeof ChoiceRow;

function Picker<Entry>({ placeholder, find, describe, onPick, extra, emptyMessage }: PickerProps<Entry>) {
  const { query, found, box } = useSearch(find);
  return (
    <>
      <SearchBox {...box} placeholder={placeholder} />
      <ResultList
        entries={found}
        sought={query}
        lowestRow={LOWEST_ROW}
        header={extra && <>{extra(query)}</>}
        renderEntry={(entry, place) => (
          <>
            {place > 0 && <Divider />}
            <Choice entry={entry} describe={describe} onPick={onPick} />
          </>
        )}
        empty={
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
