import { useWindowDimensions } from 'react-native';
import { WIDE } from '../../constants/metrics';

export const useIsWide = () => useWindowDimensions().width >= WIDE;
