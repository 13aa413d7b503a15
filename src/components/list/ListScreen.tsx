import { startTransition, useState } from 'react';
import { type FocusEvent, StyleSheet, View } from 'react-native';
import { GUTTER } from '../../constants/metrics';
import { layout } from '../../styles/layout';
import { SearchBox, type SearchBoxProps } from '../form/SearchBox';
import { Screen, type ScreenProps } from '../frame/Screen';
import { NoMatches } from '../states/EmptyState';
import { Skeleton } from '../states/Skeleton';
import { RowList, type RowListProps } from './RowList';

interface ListScreenProps<Entry> extends RowListProps<Entry>, Pick<ScreenProps, 'title' | 'actions' | 'footer'> {
  search?: SearchBoxProps;
  loading?: boolean;
}

/** An inner screen that is one list, with its search, skeleton and empty state. */
export function ListScreen<Entry extends { id: string }>({
  title,
  actions,
  footer,
  search,
  loading,
  empty,
  ...list
}: ListScreenProps<Entry>) {
  const [touched, setTouched] = useState(false);
  function touch(event: FocusEvent) {
    search?.onFocus?.(event);
    startTransition(() => setTouched(true));
  }
  const whenEmpty = search?.value ? <NoMatches query={search.value} /> : empty;
  return (
    <Screen title={title} actions={actions} footer={footer} scroll={false}>
      {search && (
        <View style={[layout.column, styles.search]}>
          <SearchBox {...search} onFocus={touch} />
        </View>
      )}
      <RowList
        {...list}
        sought={touched ? search?.value.trim() : undefined}
        empty={loading ? <Skeleton /> : whenEmpty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
