import { addDays, type Author, editShop, instantAt, type Role } from '@baytill/domain';
import type { ShopScript } from '../ShopScript';
import { setUpCatalogue } from './catalogue';
import { registerCustomers } from './customers';
import { Garage } from './Garage';
import { playHistory } from './history';
import { countStock } from './stock';
import { playToday } from './today';

const DETAILS = {
  name: 'Harbour Road Motors',
  address: '48 Harbour Road\nPort Alden',
  phone: '(207) 555-0199',
  email: 'service@harbourroad.example',
  taxNumber: '00-4471902',
  receiptHeader: 'Servicing, tyres and repairs',
  receiptFooter: 'Thank you. Drive safely.',
  checklistDismissed: true,
  currencyLocked: true,
};

/** Turns an empty shop into Harbour Road Motors, with some days of trade up to the script's present. */
export function playDemoShop(script: ShopScript, staff: Record<Role, Author>, days = 120): void {
  const { now, author, ctx } = script;
  const garage = new Garage(script, staff);

  script.now = instantAt(addDays(ctx.day, -days - 1), '12:00', script.shop.timeZone);
  script.shop = garage.get(
    'Shop',
    garage.as('owner', first => editShop(first, DETAILS)),
  );
  setUpCatalogue(garage);
  registerCustomers(garage);
  countStock(garage);
  playHistory(garage, ctx.day, days);
  playToday(garage, Date.parse(now));

  Object.assign(script, { now, author });
}
