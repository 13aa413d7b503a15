import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  debtor: { paddingVertical: 12, gap: 6 },
});
