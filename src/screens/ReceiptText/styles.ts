import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  sale: { paddingVertical: 16 },
});
