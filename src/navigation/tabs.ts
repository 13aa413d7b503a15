import type { Ability } from '@baytill/domain';
import type { ComponentType } from 'react';
import type { IconName } from '../components';
import { CounterScreen } from '../screens/Counter/CounterScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { ServiceDeskScreen } from '../screens/ServiceDesk/ServiceDeskScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import type { TabRoutes } from '../types/routes';

interface Tab {
  component: ComponentType;
  label: string;
  icon: IconName;
  needs: Ability;
}

export const TABS: Record<keyof TabRoutes, Tab> = {
  ServiceDesk: { component: ServiceDeskScreen, label: 'Service Desk', icon: 'construct-outline', needs: 'desk' },
  Counter: { component: CounterScreen, label: 'Counter', icon: 'cart-outline', needs: 'counter' },
  Reports: { component: ReportsScreen, label: 'Reports', icon: 'bar-chart-outline', needs: 'manage' },
  Settings: { component: SettingsScreen, label: 'Settings', icon: 'settings-outline', needs: 'till' },
};
