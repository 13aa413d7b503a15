import { StyleSheet } from 'react-native';
import { radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';

export const styles = StyleSheet.create({
  hero: { borderBottomLeftRadius: radius.header, borderBottomRightRadius: radius.header },
  brand: { alignItems: 'center', gap: 4, paddingTop: 48, paddingBottom: 72, paddingHorizontal: 24 },
  mark: {
    width: 72,
    height: 72,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: palette.card,
  },
  content: { width: '100%', maxWidth: 460, alignSelf: 'center', marginTop: -56, padding: 16, gap: 8 },
  card: { padding: 20, gap: 14 },
});
