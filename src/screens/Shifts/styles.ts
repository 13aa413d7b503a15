import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  shortcuts: { flexDirection: 'row', paddingVertical: 4 },
});
