import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  level: { maxWidth: '45%', alignItems: 'flex-end', gap: 2 },
});
