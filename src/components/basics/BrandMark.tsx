import Svg, { Path } from 'react-native-svg';
import { type Tone, TONES } from './Txt';

/** A service bay whose door is a receipt. The app icons draw the same path. */
const MARK =
  'M54 28 80 43V76H72V49H36V76H28V43Z M40 53H68V77L63.33 74 58.67 77 54 74 49.33 77 44.67 74 40 77Z M45 58V61H63V58Z M45 65V68H56V65Z';

export const BrandMark = ({ size, tone = 'brand' }: { size: number; tone?: Tone }) => (
  <Svg width={size} height={size} viewBox="28 26 52 52" aria-hidden>
    <Path d={MARK} fill={TONES[tone]} fillRule="evenodd" />
  </Svg>
);
