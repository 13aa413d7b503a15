import { StyleSheet } from 'react-native';
import { radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';

export const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 32 },
  disc: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.card,
  },
  corner: { position: 'absolute', right: 8, top: 8 },
  sideBySide: { flexDirection: 'row' },
  lines: { paddingHorizontal: 24, paddingVertical: 12 },
  line: { paddingVertical: 14, borderBottomWidth: 1, borderColor: palette.border },
  bar: { paddingHorizontal: 24, paddingVertical: 16 },
  sums: { padding: 24, gap: 6, justifyContent: 'flex-end', backgroundColor: palette.card },
  sumsBelow: { borderTopWidth: 1.5, borderColor: palette.border },
  sumsBeside: { width: '40%', borderLeftWidth: 1.5, borderColor: palette.border },
  sumsCard: { width: '100%', maxWidth: 480, marginTop: 12, borderRadius: radius.header },
  headline: { marginTop: 8, paddingTop: 12, borderTopWidth: 1.5, borderColor: palette.border },
  // Read from across a counter, so past the app's own scale.
  huge: { fontSize: 64, lineHeight: 74 },
});
