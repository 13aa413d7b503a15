import type { ReactElement } from 'react';
import { WithItems } from '../components/states/Launch';
import type { StackRoutes, TabRoutes } from '../types/routes';

type Name = keyof StackRoutes | keyof TabRoutes;

const NEED_NO_ITEMS: Name[] = ['Home', 'ServiceDesk', 'Lock'];

/** What each navigator puts around its screens. */
export const screenLayout = ({ route, children }: { route: { name: Name }; children: ReactElement }) =>
  NEED_NO_ITEMS.includes(route.name) ? children : <WithItems>{children}</WithItems>;
