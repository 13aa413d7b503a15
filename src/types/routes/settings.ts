export type SettingsRoutes = {
  ShopDetails: undefined;
  ReceiptText: undefined;
};
