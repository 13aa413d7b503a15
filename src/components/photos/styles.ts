import { StyleSheet } from 'react-native';
import { radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';

export const styles = StyleSheet.create({
  strip: { gap: 8, paddingBottom: 14 },
  thumbnail: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: palette.well,
  },
  state: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingVertical: 3, backgroundColor: palette.ink },
  refused: { backgroundColor: palette.brandDeep },
  viewer: { flex: 1, backgroundColor: palette.ink },
  stage: {
    flex: 1,
    padding: 32,
    gap: 12,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
});
