import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { layout } from '../../styles/layout';
import { usePastFirstFrame } from '../states/DrawnLater';
import { Scroller } from './Scroller';

export interface BodyProps {
  children?: ReactNode;
  /** The main actions, pinned at the bottom in a row. Give each `layout.fill`. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a list. */
  scroll?: boolean;
}

/** What stands under a screen's bar. On a tablet it also serves as a pane. */
export function Body({ children, footer, scroll = true }: BodyProps) {
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  // An inner screen cannot start to slide in until it is drawn, so its buttons follow while it does.
  const footerDrawn = usePastFirstFrame(aboveTabs || !footer);
  const clearOfHomeBar = { paddingBottom: aboveTabs ? 0 : insets.bottom };
  return (
    <View style={[layout.fill, !footer && clearOfHomeBar]}>
      {scroll ? (
        <Scroller contentContainerStyle={[layout.column, layout.padded, layout.stack]}>{children}</Scroller>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, clearOfHomeBar]}>
          <View style={[layout.column, styles.actions]}>{footerDrawn && footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  // As high as its buttons will make it.
  actions: { minHeight: 76, flexDirection: 'row', gap: 10, paddingHorizontal: GUTTER, paddingVertical: 12 },
});
