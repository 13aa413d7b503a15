import { StyleSheet } from 'react-native';
import { GUTTER, radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';

const HALF_GAP = 5;
const LOWEST_TILE = 92;
export const LOWEST_ROW = LOWEST_TILE + 2 * HALF_GAP;

export const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  cartPane: { marginVertical: GUTTER, marginRight: GUTTER, paddingTop: 6 },
  links: { marginTop: -8, marginBottom: -8 },
  finder: { paddingHorizontal: GUTTER, paddingTop: GUTTER, gap: 6 },
  grid: { paddingHorizontal: GUTTER - HALF_GAP, paddingTop: 3, paddingBottom: GUTTER },
  cell: { padding: HALF_GAP },
  tile: {
    flexGrow: 1,
    minHeight: LOWEST_TILE,
    paddingVertical: 12,
    paddingHorizontal: 12,
    justifyContent: 'space-between',
    borderLeftWidth: 5,
  },
  tileFoot: { justifyContent: 'flex-end', alignItems: 'flex-end', rowGap: 0 },
  left: { flexGrow: 1 },
  count: {
    position: 'absolute',
    top: -7,
    right: -6,
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: palette.brand,
  },
  cartButton: {
    width: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: palette.brandRing,
    backgroundColor: palette.brandTint,
  },
});
