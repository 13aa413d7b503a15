import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { useIsWide } from './useIsWide';

/** A scrolling page with room for Columns. Its screen takes `scroll={false}`. */
export const WidePage = ({ children }: { children: ReactNode }) => (
  <ScrollView contentContainerStyle={[styles.page, layout.padded, layout.stack]}>{children}</ScrollView>
);

/** Side by side on a tablet, one after the other on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const wide = useIsWide();
  const column = [layout.stack, wide && layout.fill];
  return (
    <View style={wide ? styles.columns : layout.stack}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 1100, alignSelf: 'center' },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: 20 },
});
