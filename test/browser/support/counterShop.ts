import type { Item } from '@baytill/domain';
import type { ShopScript } from '../../../dev/seed/ShopScript';

/** A small catalogue, taxed at 20% on top of its prices. */
export function counterShop(script: ShopScript) {
  const tax = script.add('Tax', { name: 'Tax', rateBp: 2000 });
  const [fluids, accessories, services] = [
    ['Oils and fluids', '#FF9500'],
    ['Accessories', '#5856D6'],
    ['Quick services', '#34C759'],
  ].map(([name, colour], sort) => script.add('Category', { name, colour, sort }).id);
  const fitting = script.add('ModifierGroup', {
    name: 'Fitting',
    required: true,
    multi: false,
    options: [
      { name: 'Supply only', priceDelta: 0 },
      { name: 'Fitted', priceDelta: 200 },
    ],
  });
  const item = (name: string, price: number | null, categoryId: string, more: Partial<Item> = {}) =>
    script.add('Item', { name, price, categoryId, type: 'part', taxId: tax.id, modifierGroupIds: [], ...more });

  item('Engine oil 5W-30', 1200, fluids, { unit: 'L', sku: 'EO-530' });
  item('Screenwash', 600, fluids);
  item('Long-life coolant concentrate for hybrid and electric vehicles, 20 L', 121_150, fluids);
  item('Wiper blade', 1000, accessories, { modifierGroupIds: [fitting.id] });
  item('Puncture repair', null, services, { type: 'service' });
  script.add('Discount', { name: 'Trade', kind: 'percent', value: 1000 });
  return { customer: script.add('Customer', { name: 'Elm Farm' }) };
}
