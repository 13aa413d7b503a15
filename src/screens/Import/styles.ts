import { StyleSheet } from 'react-native';
import { radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';

export const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    paddingVertical: 10,
    alignItems: 'center',
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosenTile: { borderColor: palette.brand, backgroundColor: palette.brandTint },
  rowNumber: { minWidth: 44 },
  problem: { flexDirection: 'row', alignItems: 'baseline', gap: 12, paddingVertical: 12 },
});
