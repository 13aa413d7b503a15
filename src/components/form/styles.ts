import { StyleSheet } from 'react-native';
import { fonts, radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';

/** Typed text grows with the system's font as far as its label does. */
export const MOST_INPUT_SCALE = 1.8;

export const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: palette.borderStrong,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.ink },
  invalid: { borderColor: palette.brand, backgroundColor: palette.brandTint },
  // The box around it shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
  search: { paddingRight: 2, borderColor: palette.border },
  toggle: { minHeight: 48 },
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: palette.dash },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.brand },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: palette.card },
});
