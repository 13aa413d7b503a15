import type { ReactNode } from 'react';
import { Screen, type ScreenProps } from '../frame/Screen';
import { RowList } from './RowList';

/** Makes an inner screen of a list, which scrolls by itself. */
export function asScreen<Props extends object>(List: (props: Props) => ReactNode) {
  return function ListInScreen({
    title,
    actions,
    footer,
    ...list
  }: Props & Pick<ScreenProps, 'title' | 'actions' | 'footer'>) {
    return (
      <Screen title={title} actions={actions} footer={footer} scroll={false}>
        <List {...(list as Props)} />
      </Screen>
    );
  };
}

export const ListScreen = asScreen(RowList);
