import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  left: { alignItems: 'flex-end' },
  line: { paddingVertical: 12, gap: 6 },
  quantity: { width: 96 },
  /** Level with the input, below its label. */
  remove: { alignSelf: 'flex-start', marginTop: 29, marginLeft: -6, marginRight: -12 },
});
