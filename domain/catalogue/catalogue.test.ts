import { sampleLine, sampleScript } from '../../test/support/samples';
import { recordsOf } from '../records';
import {
  catalogueDiscountForm,
  deleteFromCatalogue,
  deletionWarning,
  itemForm,
  modifierGroupForm,
  moveCategory,
  saveCategory,
  saveItem,
  saveTax,
  sortCategories,
} from '.';

const part = (name: string, more = {}) => ({ name, type: 'part' as const, price: 1000, modifierGroupIds: [], ...more });
const problems = (result: { error?: { issues: { path: PropertyKey[] }[] } }) =>
  result.error?.issues.map(issue => issue.path.join('.'));

describe('forms', () => {
  const { shop } = sampleScript({ currency: 'EUR', locale: 'de-DE' });
  const blanks = {
    unit: '',
    sku: '',
    barcode: '',
    cost: '',
    lowStock: '',
    firstCount: '',
    categoryId: null,
    taxId: null,
  };
  const typedItem = { ...part('Oil filter'), ...blanks, openPrice: false, price: '11,20', tracksStock: false };

  test('an item needs a price unless it is open, and every problem shows at once', () => {
    expect(itemForm(shop).parse({ ...typedItem, barcode: ' 0042 ' })).toMatchObject({
      price: 1120,
      barcode: '0042',
      cost: null,
    });
    expect(itemForm(shop).parse({ ...typedItem, openPrice: true, price: 'x' }).price).toBeNull();
    expect(problems(itemForm(shop).safeParse({ ...typedItem, name: ' ', price: '', cost: 'x' }))).toEqual([
      'name',
      'cost',
      'price',
    ]);
  });

  test('an option may be free or lower the price, but not share a name', () => {
    const parse = (...options: string[][]) =>
      modifierGroupForm(shop).safeParse({
        name: 'Oil',
        required: false,
        multi: false,
        options: options.map(([name, priceDelta]) => ({ name, priceDelta })),
      });
    expect(parse(['Ours', ''], ['Own oil', '-5,50']).data.options.map(option => option.priceDelta)).toEqual([0, -550]);
    expect(problems(parse(['Ours', ''], ['Ours', '1']))).toEqual(['options.1.name']);
  });

  test('a percent discount stops at 100, and an amount does not', () => {
    const parse = (kind: string) => catalogueDiscountForm(shop).safeParse({ name: 'Trade', kind, value: '101' });
    expect(problems(parse('percent'))).toEqual(['value']);
    expect(parse('amount').data.value).toBe(10_100);
  });
});

test('a SKU or barcode cannot be given to a second item, but one that is already shared blocks no edit', () => {
  const script = sampleScript();
  const items = ['Oil filter', 'Its twin'].map(name => script.add('Item', part(name, { sku: 'F-1', barcode: '042' })));
  expect(() => saveItem(script.ctx, part('New', { sku: 'f-1' }), items)).toThrow('Oil filter already has this SKU.');
  expect(() => saveItem(script.ctx, part('New', { barcode: '042' }), items)).toThrow('this barcode');

  const stored = { ...items[1], fromNewerVersion: true };
  const [edit] = saveItem(script.ctx, part('Renamed', { sku: 'F-1' }), items, stored);
  expect(edit.record).toMatchObject({ id: stored.id, name: 'Renamed', fromNewerVersion: true });
});

test('categories keep their order, even where two devices gave the same place', () => {
  const script = sampleScript();
  const categories = [0, 0, 4, 9].map((sort, index) =>
    script.add('Category', { name: 'ABCD'[index], colour: '', sort }),
  );
  function orderAfter(index: number, step: -1 | 1) {
    const moved = recordsOf(moveCategory(categories, categories[index].id, step), 'Category');
    const all = categories.map(category => moved.find(({ id }) => id === category.id) ?? category);
    return sortCategories(all)
      .map(({ name }) => name)
      .join('');
  }
  expect([orderAfter(1, -1), orderAfter(2, 1), orderAfter(0, -1), orderAfter(3, 1)]).toEqual([
    'BACD',
    'ABDC',
    'ABCD',
    'ABCD',
  ]);
  expect(saveCategory(script.ctx, { name: 'E', colour: '' }, categories)[0].record).toMatchObject({ sort: 10 });
  expect(() => saveCategory(script.ctx, { name: 'a', colour: '' }, categories)).toThrow('Another category');
});

test('the default tax is set with its tax, survives other taxes, and goes with it', () => {
  const script = sampleScript();
  const made = saveTax(script.ctx, { name: 'VAT', rateBp: 2000, isDefault: true });
  const [tax] = recordsOf(made, 'Tax');
  [script.shop] = recordsOf(made, 'Shop');
  expect(script.shop.defaultTaxId).toBe(tax.id);
  expect(saveTax(script.ctx, { name: 'Reduced', rateBp: 500, isDefault: false })).toHaveLength(1);
  expect(deleteFromCatalogue(script.shop, { entity: 'Tax', record: tax })).toMatchObject([
    { record: { deleted: true } },
    { record: { defaultTaxId: null } },
  ]);
});

test('a deletion names what uses the record', () => {
  const script = sampleScript();
  const tax = script.add('Tax', { name: 'VAT', rateBp: 2000 });
  const [used, unused] = [...'ABCDE'].map(name => script.add('Item', part(name, { taxId: tax.id })));
  const line = sampleLine(1000, { itemId: used.id });
  const live = {
    Item: recordsOf(script.changes, 'Item'),
    WorkOrder: [
      { id: 'order', prefix: 'K7Q', number: 148 },
      { id: 'other', prefix: 'K7Q', number: 149 },
    ],
    WorkOrderLine: [{ ...line, orderId: 'order' }],
    Sale: [{ ticketName: 'Blue van', lines: [line] }],
    ServicePackage: [{ name: 'Oil service', lines: [line] }],
  };
  const warning = (entity, record) => deletionWarning({ entity, record }, script.shop, kind => live[kind]);

  expect(warning('Tax', tax)).toMatch('5 items (A, B, C and 2 more). Its items will be sold with no tax');
  expect(warning('Item', used)).toMatch(
    '1 open work order (K7Q-148) and 1 open ticket (Blue van) and 1 service package (Oil service)',
  );
  expect(warning('Item', unused)).toBe('Past sales do not change.');
});
