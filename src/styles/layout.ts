import { StyleSheet } from 'react-native';
import { COLUMN, GUTTER } from '../constants/metrics';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  atEnd: { marginLeft: 'auto' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  /** Fields side by side; give each `layout.fill`. */
  pair: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  /** For the one of a pair that holds a price. */
  wider: { flex: 1.4 },
  stack: { gap: 12 },
  column: { width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
  padded: { padding: GUTTER },
});
