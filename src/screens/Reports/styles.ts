import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  period: { flex: 1, maxWidth: 480, flexDirection: 'row' },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, paddingTop: 4 },
  stat: { flexGrow: 1 },
  untouchable: { pointerEvents: 'none' },
});
