import { StyleSheet } from 'react-native';
import { fonts, TARGET } from '../../constants/metrics';
import { palette } from '../../constants/palette';

export const styles = StyleSheet.create({
  line: { paddingVertical: 12, gap: 6 },
  quantity: {
    width: 64,
    minHeight: TARGET,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: palette.borderStrong,
    textAlign: 'center',
    fontFamily: fonts.semibold,
    fontSize: 16,
    color: palette.ink,
  },
  invalid: { borderColor: palette.brand, backgroundColor: palette.brandTint },
});
