import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  port: { width: 104 },
});
