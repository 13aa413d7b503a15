import { StyleSheet } from 'react-native';
import { GUTTER, radius, TARGET } from '../../constants/metrics';
import { palette } from '../../constants/palette';

export const styles = StyleSheet.create({
  picture: {
    width: '100%',
    aspectRatio: 4 / 3,
    maxHeight: 320,
    borderRadius: radius.header,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.ink,
  },
  // Its shadow dims the rest of the picture.
  guide: {
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: palette.onBrand,
    boxShadow: `0 0 0 800px ${palette.scrim}`,
    pointerEvents: 'none',
  },
  bar: {
    position: 'absolute',
    top: 6,
    left: GUTTER,
    right: 12,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
