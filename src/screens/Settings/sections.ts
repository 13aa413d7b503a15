import type { Ability } from '@baytill/domain';
import type { IconName } from '../../components';
import type { InnerRoutes } from '../../types/routes';

type PlainRoute = {
  [Name in keyof InnerRoutes]: undefined extends InnerRoutes[Name] ? Name : never;
}[keyof InnerRoutes];

interface SettingsLink {
  title: string;
  detail: string;
  icon: IconName;
  route: PlainRoute;
  needs: Ability;
}

export interface Section {
  title: string;
  /** Staff open these during the day. They fill a tablet's first column. */
  daily?: boolean;
  links: SettingsLink[];
}

/** Most used first. */
export const SECTIONS: Section[] = [
  {
    title: 'Trading',
    daily: true,
    links: [
      {
        title: 'Receipts',
        detail: 'Find and reprint past sales',
        icon: 'receipt-outline',
        route: 'Receipts',
        needs: 'till',
      },
      {
        title: 'Shifts',
        detail: 'The drawer and its history',
        icon: 'time-outline',
        route: 'Shifts',
        needs: 'till',
      },
      { title: 'Customers', detail: 'Find, add and edit', icon: 'people-outline', route: 'Customers', needs: 'till' },
      {
        title: 'Catalogue',
        detail: 'Items, discounts and taxes',
        icon: 'pricetags-outline',
        route: 'Catalogue',
        needs: 'manage',
      },
      {
        title: 'Stock',
        detail: 'Levels, deliveries and counts',
        icon: 'cube-outline',
        route: 'Stock',
        needs: 'manage',
      },
    ],
  },
  {
    title: 'This device',
    daily: true,
    links: [
      {
        title: 'Printer',
        detail: 'Paper and cash drawer',
        icon: 'print-outline',
        route: 'Printer',
        needs: 'till',
      },
      {
        title: 'Customer display',
        detail: 'Show customers their sale',
        icon: 'tv-outline',
        route: 'DisplayPairing',
        needs: 'till',
      },
      {
        title: 'Sync',
        detail: 'What is waiting to be sent',
        icon: 'cloud-outline',
        route: 'Sync',
        needs: 'till',
      },
    ],
  },
  {
    title: 'Shop',
    links: [
      {
        title: 'Shop details',
        detail: 'Address, currency and tax',
        icon: 'storefront-outline',
        route: 'ShopDetails',
        needs: 'manage',
      },
      {
        title: 'Receipt header',
        detail: 'Your words on each receipt',
        icon: 'document-text-outline',
        route: 'ReceiptText',
        needs: 'manage',
      },
      {
        title: 'Staff',
        detail: 'Who can sign in, and their roles',
        icon: 'id-card-outline',
        route: 'Staff',
        needs: 'manage',
      },
      {
        title: 'Devices',
        detail: 'Last sync, and lost devices',
        icon: 'phone-portrait-outline',
        route: 'Devices',
        needs: 'manage',
      },
    ],
  },
  {
    title: 'Your data',
    links: [
      {
        title: 'Needs attention',
        detail: 'Conflicts between devices',
        icon: 'flag-outline',
        route: 'NeedsAttention',
        needs: 'manage',
      },
      {
        title: 'Import',
        detail: 'Items or customers',
        icon: 'cloud-upload-outline',
        route: 'Import',
        needs: 'manage',
      },
      {
        title: 'Export',
        detail: 'Sales, tax and all records',
        icon: 'share-outline',
        route: 'Export',
        needs: 'manage',
      },
    ],
  },
  {
    title: 'Signing in',
    links: [
      {
        title: 'People and PINs',
        detail: 'Share this device, or lock it',
        icon: 'keypad-outline',
        route: 'SharedDevice',
        needs: 'till',
      },
      {
        title: 'Passkeys',
        detail: 'Sign in by fingerprint or face',
        icon: 'finger-print-outline',
        route: 'Passkeys',
        needs: 'till',
      },
    ],
  },
];
