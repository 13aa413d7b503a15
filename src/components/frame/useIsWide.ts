import { useWindowDimensions } from 'react-native';
import { WIDE } from '../../constants/metrics';

/** A phone on its side is wide, but too low for two panes. */
const LOWEST = 500;

export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE && height >= LOWEST;
}
