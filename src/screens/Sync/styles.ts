import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  failure: { paddingBottom: 12 },
});
