import { StyleSheet } from 'react-native';
import { radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';

export const styles = StyleSheet.create({
  card: { gap: 12 },
  /** Lines a button up with the input beside it, below that input's label. */
  besideField: { marginTop: 26, minHeight: 50 },
  /** A link's target is taller than the plate that it stands beside. */
  besidePlate: { marginVertical: -8 },
  matches: {
    paddingHorizontal: 12,
    paddingTop: 8,
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: palette.brandRing,
  },
});
