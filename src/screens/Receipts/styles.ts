import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  day: { paddingTop: 16, paddingBottom: 8 },
});
