import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  reminder: { paddingVertical: 16, gap: 12 },
  summary: { gap: 2 },
});
