import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  codeCard: { alignItems: 'center', paddingVertical: 28 },
  code: { letterSpacing: 2 },
});
