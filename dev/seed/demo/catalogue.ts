import { saveCategory, saveDiscount, saveItem, saveModifierGroup, savePackage, saveTax } from '@baytill/domain';
import { CATEGORY_COLOURS } from '../../../src/constants/palette';
import type { Garage } from './Garage';
import { AISLES, MODIFIER_GROUPS, WORK, type Work } from './priceList';

/** An EAN-13 from the range kept for a shop's own use. */
export function inStoreBarcode(serial: number): string {
  const digits = String(200_100_000_000 + serial);
  const sum = [...digits].reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

export function setUpCatalogue(garage: Garage): void {
  const { money, dice } = garage;
  const taxId = garage.as('owner', ctx => saveTax(ctx, { name: 'Sales tax', rateBp: 800, isDefault: true }));
  garage.script.shop = garage.get('Shop', garage.script.shop.id);

  for (const [name, group] of Object.entries(MODIFIER_GROUPS)) {
    const options = Object.entries(group.options).map(([option, price]) => ({
      name: option,
      priceDelta: money(price),
    }));
    garage.as('owner', ctx => saveModifierGroup(ctx, { ...group, name, options }));
  }
  garage.as('owner', ctx => saveDiscount(ctx, { name: 'Trade', kind: 'percent', value: 1000 }));
  garage.as('owner', ctx => saveDiscount(ctx, { name: 'Regular customer', kind: 'percent', value: 500 }));
  garage.as('owner', ctx => saveDiscount(ctx, { name: 'Flyer voucher', kind: 'amount', value: money(5) }));

  for (const [aisle, { colour, type, items }] of Object.entries(AISLES)) {
    const category = { name: aisle, colour: CATEGORY_COLOURS[colour] };
    const categoryId = garage.as('owner', ctx => saveCategory(ctx, category, garage.all('Category')));
    for (const [name, { price, shelf, group, ...codes }] of Object.entries(items)) {
      const item = {
        ...codes,
        name,
        type,
        categoryId,
        taxId,
        price: price && money(price),
        cost: price && codes.sku ? money((price * dice.between(50, 70)) / 100) : null,
        modifierGroupIds: group ? [garage.named('ModifierGroup', group).id] : [],
        ...(shelf && {
          tracksStock: true,
          lowStock: Math.ceil(shelf / 5),
          barcode: inStoreBarcode(garage.all('Item').length + 1),
        }),
      };
      garage.as('owner', ctx => saveItem(ctx, item, garage.all('Item')));
    }
  }

  for (const [name, { lines, isPackage }] of Object.entries<Work>(WORK)) {
    if (isPackage) {
      garage.as('owner', ctx => savePackage(ctx, { name, lines: garage.lines(lines) }));
    }
  }
}
