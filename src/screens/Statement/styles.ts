import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  period: { padding: 0, flexDirection: 'row', justifyContent: 'center' },
  row: { minHeight: 52, paddingVertical: 10, justifyContent: 'center', gap: 4 },
});
