import { StyleSheet } from 'react-native';
import { radius, TARGET } from '../../constants/metrics';
import { palette } from '../../constants/palette';

export const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 5, marginVertical: -8 },
  step: { flex: 1, gap: 6, minHeight: TARGET, paddingVertical: 8 },
  longStep: { flex: 1.25 },
  stepBar: { height: 6, borderRadius: radius.round, backgroundColor: palette.border },
  reached: { backgroundColor: palette.brand },
  complaint: { minHeight: TARGET, justifyContent: 'center' },
  /** A link's target is taller than the title that it stands beside. */
  takeUp: { minHeight: TARGET, paddingHorizontal: 16 },
  contact: { paddingBottom: 14 },
  fact: { paddingVertical: 9, flexDirection: 'row', alignItems: 'center', gap: 12 },
  timeline: { gap: 0, paddingBottom: 4 },
  event: { flexDirection: 'row', gap: 12 },
  eventText: { flex: 1, paddingBottom: 12 },
  rail: { alignItems: 'center', paddingTop: 5 },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: palette.dash },
  thread: { flex: 1, width: 2, marginTop: 4, backgroundColor: palette.border },
});
