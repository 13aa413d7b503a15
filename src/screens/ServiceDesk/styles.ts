import { StyleSheet } from 'react-native';
import { radius, TARGET } from '../../constants/metrics';
import { palette } from '../../constants/palette';

export const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '42%', minWidth: 360, maxWidth: 440, borderRightWidth: 1, borderColor: palette.border },
  putAway: { display: 'none' },
  noDetail: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  tallies: { flexDirection: 'row', gap: 8 },
  tally: { flex: 1, paddingVertical: 12, paddingHorizontal: 4 },
  shortcuts: { flexDirection: 'row' },
  listLink: {
    flexGrow: 1,
    minHeight: TARGET,
    paddingVertical: 0,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.button,
  },
  checklistProgress: { paddingVertical: 12 },
  entry: { paddingTop: 10 },
});
