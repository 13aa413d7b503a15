import { StyleSheet } from 'react-native';
import { fonts, GUTTER, radius, shadows, TARGET } from '../../constants/metrics';
import { palette } from '../../constants/palette';

const outlined = { borderWidth: 1.5, borderColor: palette.border, backgroundColor: palette.card };

export const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: GUTTER, paddingVertical: 12, gap: 12 },
  tight: { paddingVertical: 6, gap: 6 },
  panes: { flexDirection: 'row', paddingVertical: 28, gap: 28 },
  // Spare height goes to the keys first, then above them, so that they stay under the thumb.
  standing: { flexGrow: 1, justifyContent: 'center' },
  entry: { flexGrow: 100, maxHeight: 460, gap: 8 },
  entryTight: { gap: 5 },
  entryPane: { flexGrow: 0, width: 356 },
  removable: { marginVertical: -6, marginRight: -14, gap: 0 },
  besideRemove: { paddingRight: TARGET - 14 },
  tender: {
    ...outlined,
    flexGrow: 1,
    minWidth: 60,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    borderRadius: radius.button,
    borderColor: palette.borderStrong,
  },
  tenderInline: { flexDirection: 'row' },
  tenderChosen: { borderColor: palette.brand, backgroundColor: palette.brandTint },
  box: { ...outlined, minHeight: TARGET, paddingHorizontal: 16, borderRadius: radius.input },
  amountBox: { minHeight: 54, boxShadow: shadows.card },
  invalid: { borderColor: palette.brand },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    textAlign: 'right',
    fontFamily: fonts.medium,
    fontSize: 16,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  amount: { fontFamily: fonts.bold, fontSize: 24, fontVariant: ['tabular-nums'] },
  longAmount: { fontSize: 16 },
  mainAction: { flex: 1, paddingHorizontal: 4 },
});
