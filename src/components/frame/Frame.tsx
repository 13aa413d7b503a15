import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../../constants/palette';
import { layout } from '../../styles/layout';

/** Keeps a screen clear of a notch at its side. */
export function Frame({ header, children }: { header: ReactNode; children: ReactNode }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      {header}
      <View style={[layout.fill, { paddingLeft: left, paddingRight: right }]}>{children}</View>
    </View>
  );
}

/** Padding that keeps a header's content below the status bar. */
export function useHeaderInsets() {
  const { top, left, right } = useSafeAreaInsets();
  return { paddingTop: top, paddingLeft: left, paddingRight: right };
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.ground },
});
