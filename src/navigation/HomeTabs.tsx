import { can } from '@baytill/domain';
import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { DisplayFeed } from '../components/display/DisplayFeed';
import { useDevices } from '../devices/useDevices';
import { useAppSelector, useShop } from '../redux/hooks';
import { selectTakesOverCounter } from '../redux/selectors/people';
import { selectAuthor } from '../redux/selectors/session';
import type { TabRoutes } from '../types/routes';
import { PillTabBar } from './PillTabBar';
import { screenLayout } from './screenLayout';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();
const NAMES = Object.keys(TABS) as (keyof TabRoutes)[];
const drawTabBar = (props: BottomTabBarProps) => <PillTabBar {...props} />;

export function HomeTabs() {
  const { role } = useAppSelector(selectAuthor);
  const shop = useShop();
  const first = useAppSelector(selectTakesOverCounter) ? 'Counter' : undefined;
  const { crashes } = useDevices();
  useEffect(() => {
    crashes.identify({ shopId: shop.id, role });
    return () => crashes.identify({});
  }, [crashes, shop.id, role]);

  return (
    <>
      <DisplayFeed />
      <Tabs.Navigator
        initialRouteName={first}
        screenLayout={screenLayout}
        tabBar={drawTabBar}
        screenOptions={{ headerShown: false }}
      >
        {NAMES.filter(name => can(role, TABS[name].needs, shop)).map(name => (
          <Tabs.Screen key={name} name={name} component={TABS[name].component} />
        ))}
      </Tabs.Navigator>
    </>
  );
}
