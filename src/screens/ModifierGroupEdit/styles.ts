import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  price: { width: '36%' },
  // Level with the inputs, below their labels.
  remove: { marginTop: 29, marginHorizontal: -8 },
});
