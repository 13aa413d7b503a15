import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  /** Level with the input, below its label. */
  besideField: { marginTop: 29 },
});
