import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../../constants/palette';
import { layout } from '../../styles/layout';

/** Keeps a screen clear of the keyboard and of a notch at its side. Android draws edge to edge, so it needs the padding too. */
export function Frame({ header, children }: { header: ReactNode; children: ReactNode }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {header}
      <View style={[layout.fill, { paddingLeft: left, paddingRight: right }]}>{children}</View>
    </KeyboardAvoidingView>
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
