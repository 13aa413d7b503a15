import type { ShopScript } from '../../dev/seed/ShopScript';
import type { StackRoutes, TabRoutes } from '../../src/types/routes';

/** For each screen: writes the records that it needs, then gives its params and some text that it must show. */
export type ScreenCases = Partial<
  Record<keyof StackRoutes | keyof TabRoutes, (script: ShopScript) => { params?: object; shows: string | RegExp }>
>;
