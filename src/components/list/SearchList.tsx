import { startTransition, useState } from 'react';
import { type FocusEvent, StyleSheet, View } from 'react-native';
import { GUTTER } from '../../constants/metrics';
import { layout } from '../../styles/layout';
import { SearchBox, type SearchBoxProps } from '../form/SearchBox';
import { NoMatches } from '../states/EmptyState';
import { RowList, type RowListProps } from './RowList';

export interface SearchListProps<Entry> extends RowListProps<Entry> {
  box: SearchBoxProps;
  /** False leaves the box out, while it is empty. */
  searchable?: boolean;
}

/** A search box over the rows that it finds. */
export function SearchList<Entry extends { id: string }>({
  box,
  searchable = true,
  empty,
  ...list
}: SearchListProps<Entry>) {
  const [touched, setTouched] = useState(false);
  function touch(event: FocusEvent) {
    box.onFocus?.(event);
    startTransition(() => setTouched(true));
  }
  return (
    <>
      {searchable || box.value ? (
        <View style={[layout.column, styles.box]}>
          <SearchBox {...box} onFocus={touch} />
        </View>
      ) : null}
      <RowList
        {...list}
        sought={touched ? box.value.trim() : undefined}
        empty={box.value ? <NoMatches query={box.value} /> : empty}
      />
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
