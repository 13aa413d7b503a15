import { StyleSheet } from 'react-native';
import { radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';

export const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  track: { flex: 1, height: 8, borderRadius: radius.round, backgroundColor: palette.border },
  done: { height: 8, minWidth: 8, borderRadius: radius.round, backgroundColor: palette.brand },
  failure: { paddingBottom: 12 },
});
