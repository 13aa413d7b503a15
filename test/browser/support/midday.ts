import type { ShopScript } from '../../../dev/seed/ShopScript';

/** Moves the shop to where it is about noon, so that its day cannot end during a test. */
export function moveToMidday(script: ShopScript): void {
  const hoursWest = new Date(script.now).getUTCHours() - 12;
  script.shop = script.add('Shop', { ...script.shop, timeZone: `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}` });
}
