import { PlateScanScreen } from '../../screens/PlateScan/PlateScanScreen';
import type { Area } from '../../types/routes';

export const scan: Area = { screens: { PlateScan: { component: PlateScanScreen, needs: 'desk' } } };
