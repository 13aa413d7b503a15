import type { Ability } from '@baytill/domain';
import type { IconName } from '../components';
import type { TabRoutes } from '../types/routes';

export const TAB_DETAILS: Record<keyof TabRoutes, { label: string; icon: IconName; needs: Ability }> = {
  ServiceDesk: { label: 'Service Desk', icon: 'construct-outline', needs: 'desk' },
  Counter: { label: 'Counter', icon: 'cart-outline', needs: 'counter' },
  Reports: { label: 'Reports', icon: 'bar-chart-outline', needs: 'manage' },
  Settings: { label: 'Settings', icon: 'settings-outline', needs: 'till' },
};
