import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../constants/metrics';
import { layout } from '../../styles/layout';
import { Txt } from '../basics/Txt';
import type { BarFrame } from './Screen';

/** Stands in place of the red bar when a screen's view is a tablet's second pane. */
export const PaneFrame = ({ title, actions, children }: ComponentProps<typeof BarFrame>) => (
  <View style={layout.fill}>
    <View style={[layout.column, layout.row, styles.bar]}>
      <Txt role="heading" size={20} weight="bold" numberOfLines={1} style={layout.fill}>
        {title}
      </Txt>
      {actions}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  bar: { minHeight: 52, paddingLeft: GUTTER, paddingRight: 8, paddingTop: 8 },
});
