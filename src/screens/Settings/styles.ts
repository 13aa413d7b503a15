import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  section: { gap: 8 },
  signOut: { marginTop: 8 },
});
