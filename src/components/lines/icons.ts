import type { ItemType } from '@baytill/domain';
import type { IconName } from '..';

export const LINE_ICONS: Record<ItemType, IconName> = {
  part: 'cube-outline',
  accessory: 'pricetag-outline',
  service: 'flash-outline',
  labour: 'construct-outline',
};
