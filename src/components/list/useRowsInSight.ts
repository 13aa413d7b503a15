import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Dropping fewer is not worth drawing the list again between two keys. */
const SPARE_ROWS = 2;

/**
 * How many rows fill a list. After its first measure the count only grows, so it soon stops changing.
 * Matches are measured apart, as they may be taller than the rows that show before anything is typed.
 */
export function useRowsInSight(lowestRow: number, atFirst: number, typed: boolean) {
  const [listHeight, setListHeight] = useState(0);
  const [rowHeights, setRowHeights] = useState<{ all?: number; matches?: number }>({});
  const shown = typed ? 'matches' : 'all';
  const filling = (rowHeight: number) => Math.ceil(listHeight / rowHeight);
  const count = listHeight > 0 ? filling(rowHeights[shown] ?? rowHeights.all ?? lowestRow) : atFirst;
  // A covered screen has no height.
  return {
    count,
    onListLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => layout.height > 0 && setListHeight(layout.height),
    onRowsLayout({ nativeEvent: { layout } }: LayoutChangeEvent, drawn: number) {
      const average = Math.max(lowestRow, layout.height / drawn);
      const spare = count - filling(average);
      const mayShrink = !rowHeights[shown] && (!typed || spare >= SPARE_ROWS);
      if (layout.height > 0 && drawn === count && (spare < 0 || mayShrink)) {
        setRowHeights({ ...rowHeights, [shown]: average });
      }
    },
  };
}
