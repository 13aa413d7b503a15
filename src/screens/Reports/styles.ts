import { StyleSheet } from 'react-native';
import { radius, TARGET } from '../../constants/metrics';
import { palette } from '../../constants/palette';

export const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 1100, alignSelf: 'center' },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: 20 },
  periodBar: {
    flex: 1,
    maxWidth: 480,
    paddingHorizontal: 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    backgroundColor: palette.card,
  },
  period: { flex: 1, minHeight: 48, justifyContent: 'center' },
  noStep: { width: TARGET },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, paddingTop: 4 },
  stat: { flexGrow: 1 },
  untouchable: { pointerEvents: 'none' },
});
