import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../redux/hooks';
import { selectCan } from '../redux/selectors/session';
import type { RootState } from '../redux/types';
import type { InnerRoutes, StackRoutes } from '../types/routes';
import { HomeTabs } from './HomeTabs';
import { screenLayout } from './screenLayout';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator<StackRoutes>();
const NAMES = Object.keys(SCREENS) as (keyof InnerRoutes)[];

const selectFirst = ({ session: { phase } }: RootState) =>
  phase === 'open' ? 'Home' : phase === 'locked' ? 'Lock' : 'SignIn';

const selectAllowed = (state: RootState) =>
  NAMES.filter(name => {
    const { needs } = SCREENS[name];
    const { phase } = state.session;
    return needs === 'signed_out' || needs === 'locked' ? phase === needs : phase === 'open' && selectCan(state, needs);
  });

/** Only the screens that this person may use exist, so signing out or losing a role closes the rest. */
export function SessionStack() {
  const first = useAppSelector(selectFirst);
  const allowed = useAppSelector(selectAllowed, shallowEqual);
  return (
    <Stack.Navigator initialRouteName={first} screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
      {first === 'Home' && <Stack.Screen name="Home" component={HomeTabs} />}
      {allowed.map(name => (
        <Stack.Screen key={name} name={name} component={SCREENS[name].component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
