import type { CatalogueEntity, StockEntry } from '@baytill/domain';

export type CatalogueRoutes = {
  Catalogue: undefined;
  CatalogueList: { kind: CatalogueEntity };
  /** Without an id it adds an item, starting from the other params. */
  ItemEdit: { id?: string; name?: string; barcode?: string; categoryId?: string };
  ModifierGroupEdit: { id?: string };
  Stock: undefined;
  ItemStock: { itemId: string };
  StockSheet: { kind: StockEntry['kind']; itemId?: string };
};
