import type { CatalogueEntity } from '@baytill/domain';
import type { IconName } from '../basics/Icon';

export const KINDS: Record<CatalogueEntity, { title: string; noun: string; icon: IconName; purpose: string }> = {
  Item: { title: 'Items', noun: 'item', icon: 'cube-outline', purpose: 'Parts, services and labour' },
  Category: {
    title: 'Categories',
    noun: 'category',
    icon: 'grid-outline',
    purpose: 'How items are grouped',
  },
  ServicePackage: {
    title: 'Service packages',
    noun: 'service package',
    icon: 'layers-outline',
    purpose: 'A whole job in one tap',
  },
  ModifierGroup: {
    title: 'Modifier groups',
    noun: 'modifier group',
    icon: 'options-outline',
    purpose: 'Options, such as fitting',
  },
  Discount: { title: 'Discounts', noun: 'discount', icon: 'pricetag-outline', purpose: 'A percent or an amount off' },
  Tax: { title: 'Taxes', noun: 'tax', icon: 'calculator-outline', purpose: 'The rates that you charge' },
};
