import { countStock } from '@baytill/domain';
import type { ShopScript } from '../../../dev/seed/ShopScript';
import type { ScreenCases } from '../ScreenCase';

function wiperBlade(script: ShopScript) {
  const options = [{ name: 'Fitted', priceDelta: 200 }];
  const group = script.add('ModifierGroup', { name: 'Fitting', required: false, multi: false, options });
  const item = script.add('Item', {
    name: 'Wiper blade',
    type: 'accessory',
    price: 1000,
    sku: '',
    categoryId: script.add('Category', { name: 'Accessories', colour: '#5856D6', sort: 0 }).id,
    modifierGroupIds: [group.id],
    tracksStock: true,
  });
  script.run(ctx => countStock(ctx, [{ itemId: item.id, qty: 0 }], ''));
  return { group, item };
}

export const catalogue: ScreenCases = {
  Catalogue: () => ({ shows: 'Modifier groups' }),
  CatalogueList: script => ({ params: { kind: 'Item' }, shows: wiperBlade(script).item.name }),
  ItemEdit: script => ({ params: { id: wiperBlade(script).item.id }, shows: 'Low-stock level' }),
  ModifierGroupEdit: script => ({ params: { id: wiperBlade(script).group.id }, shows: 'Option 1' }),
  Stock: script => ({ shows: wiperBlade(script).item.name }),
  ItemStock: script => ({ params: { itemId: wiperBlade(script).item.id }, shows: 'Counted' }),
  StockSheet: script => ({ params: { kind: 'count', itemId: wiperBlade(script).item.id }, shows: '0 expected' }),
};
