import { ITEM_TYPE_NAMES, ITEM_TYPES, type ItemType } from '@baytill/domain';
import type { IconName } from '..';

export const LINE_ICONS: Record<ItemType, IconName> = {
  part: 'cube-outline',
  accessory: 'pricetag-outline',
  service: 'flash-outline',
  labour: 'construct-outline',
};

export const TYPE_CHOICES = ITEM_TYPES.map(value => ({ value, label: ITEM_TYPE_NAMES[value] }));
