import { CatalogueScreen } from '../../screens/Catalogue/CatalogueScreen';
import { CatalogueListScreen } from '../../screens/CatalogueList/CatalogueListScreen';
import { ItemEditScreen } from '../../screens/ItemEdit/ItemEditScreen';
import { ItemStockScreen } from '../../screens/ItemStock/ItemStockScreen';
import { ModifierGroupEditScreen } from '../../screens/ModifierGroupEdit/ModifierGroupEditScreen';
import { StockScreen } from '../../screens/Stock/StockScreen';
import { StockSheetScreen } from '../../screens/StockSheet/StockSheetScreen';
import type { Area } from '../../types/routes';

export const catalogue: Area = {
  screens: {
    Catalogue: { component: CatalogueScreen, needs: 'manage' },
    CatalogueList: { component: CatalogueListScreen, needs: 'manage' },
    ItemEdit: { component: ItemEditScreen, needs: 'manage' },
    ModifierGroupEdit: { component: ModifierGroupEditScreen, needs: 'manage' },
    Stock: { component: StockScreen, needs: 'manage' },
    ItemStock: { component: ItemStockScreen, needs: 'manage' },
    StockSheet: { component: StockSheetScreen, needs: 'manage' },
  },
};
