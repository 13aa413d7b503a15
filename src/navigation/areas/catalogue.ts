import { CatalogueScreen } from '../../screens/Catalogue/CatalogueScreen';
import { CatalogueListScreen } from '../../screens/CatalogueList/CatalogueListScreen';
import { ItemEditScreen } from '../../screens/ItemEdit/ItemEditScreen';
import { ModifierGroupEditScreen } from '../../screens/ModifierGroupEdit/ModifierGroupEditScreen';
import type { Area } from '../../types/routes';

export const catalogue: Area = {
  screens: {
    Catalogue: { component: CatalogueScreen, needs: 'manage' },
    CatalogueList: { component: CatalogueListScreen, needs: 'manage' },
    ItemEdit: { component: ItemEditScreen, needs: 'manage' },
    ModifierGroupEdit: { component: ModifierGroupEditScreen, needs: 'manage' },
  },
};
