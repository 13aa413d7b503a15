import { ExportScreen } from '../../screens/Export/ExportScreen';
import { ImportScreen } from '../../screens/Import/ImportScreen';
import { ReceiptTextScreen } from '../../screens/ReceiptText/ReceiptTextScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { ShopDetailsScreen } from '../../screens/ShopDetails/ShopDetailsScreen';
import type { Area } from '../../types/routes';

export const settings: Area = {
  tabs: { Settings: SettingsScreen },
  screens: {
    ShopDetails: { component: ShopDetailsScreen, needs: 'manage' },
    ReceiptText: { component: ReceiptTextScreen, needs: 'manage' },
    Import: { component: ImportScreen, needs: 'manage' },
    Export: { component: ExportScreen, needs: 'manage' },
  },
};
