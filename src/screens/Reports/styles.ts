import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 1100, alignSelf: 'center' },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: 20 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, paddingTop: 4 },
  stat: { flexGrow: 1 },
  untouchable: { pointerEvents: 'none' },
});
