import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { gap: 14 },
});
