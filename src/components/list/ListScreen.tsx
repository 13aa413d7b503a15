import { Screen, type ScreenProps } from '../frame/Screen';
import { RowList, type RowListProps } from './RowList';

export type ListFrameProps = Pick<ScreenProps, 'title' | 'actions' | 'footer'>;

/** An inner screen that is one list. */
export function ListScreen<Entry extends { id: string }>({
  title,
  actions,
  footer,
  ...list
}: RowListProps<Entry> & ListFrameProps) {
  return (
    <Screen title={title} actions={actions} footer={footer} scroll={false}>
      <RowList {...list} />
    </Screen>
  );
}
