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
  return { group, item };
}

export const catalogue: ScreenCases = {
  Catalogue: () => ({ shows: 'Modifier groups' }),
  CatalogueList: script => ({ params: { kind: 'Item' }, shows: wiperBlade(script).item.name }),
  ItemEdit: script => ({ params: { id: wiperBlade(script).item.id }, shows: 'Low-stock level' }),
  ModifierGroupEdit: script => ({ params: { id: wiperBlade(script).group.id }, shows: 'Option 1' }),
};
