import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  withButton: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  besideInput: { paddingBottom: 3 },
});
