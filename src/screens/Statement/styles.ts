import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 10, justifyContent: 'center', gap: 4 },
});
