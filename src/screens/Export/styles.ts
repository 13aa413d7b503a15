import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  period: { padding: 0, flexDirection: 'row', justifyContent: 'center' },
});
