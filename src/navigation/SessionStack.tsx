import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../redux/hooks';
import { selectCan } from '../redux/selectors/session';
import type { RootState } from '../redux/types';
import type { StackRoutes } from '../types/routes';
import { SCREENS } from './areas';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<StackRoutes>();
const NAMES = Object.keys(SCREENS) as (keyof StackRoutes)[];

const selectSignedIn = (state: RootState) => state.session.phase === 'open';

const selectAllowed = (state: RootState) =>
  NAMES.filter(name => {
    const { needs } = SCREENS[name]!;
    return needs === 'signed_out' ? !selectSignedIn(state) : selectSignedIn(state) && selectCan(state, needs);
  });

/** Only the screens that this person may use exist, so signing out or losing a role closes the rest. */
export function SessionStack() {
  const first = useAppSelector(selectSignedIn) ? 'Home' : 'SignIn';
  const allowed = useAppSelector(selectAllowed, shallowEqual);
  return (
    <Stack.Navigator initialRouteName={first} screenOptions={{ headerShown: false }}>
      {first === 'Home' && <Stack.Screen name="Home" component={HomeTabs} />}
      {allowed.map(name => (
        <Stack.Screen key={name} name={name} component={SCREENS[name]!.component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
