import { StyleSheet } from 'react-native';
import { radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';

export const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: 8 },
  figure: {
    flex: 1,
    paddingVertical: 10,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.input,
    backgroundColor: palette.brandTint,
  },
});
