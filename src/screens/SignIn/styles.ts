import { StyleSheet } from 'react-native';
import { palette } from '../../constants/palette';

export const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 4, paddingTop: 48, paddingBottom: 16, paddingHorizontal: 24 },
  mark: {
    width: 72,
    height: 72,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: palette.card,
  },
  card: { width: '100%', maxWidth: 428, alignSelf: 'center', padding: 20, gap: 14 },
});
