import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 2, paddingTop: 28, paddingBottom: 4, paddingHorizontal: 24 },
  card: { paddingTop: 4, gap: 4 },
});
