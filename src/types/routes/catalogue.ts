export type CatalogueRoutes = {
  Catalogue: undefined;
  ItemEdit: { id?: string; name?: string };
};
