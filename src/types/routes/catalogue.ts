import type { CatalogueEntity } from '@baytill/domain';

export type CatalogueKind = CatalogueEntity | 'ServicePackage';

export type CatalogueRoutes = {
  Catalogue: undefined;
  CatalogueList: { kind: CatalogueKind };
  /** Without an id it adds an item, starting from the other params. */
  ItemEdit: { id?: string; name?: string; barcode?: string; categoryId?: string };
  ModifierGroupEdit: { id?: string };
};
