import type { ImportKind } from '@baytill/domain';

export type SettingsRoutes = {
  ShopDetails: undefined;
  ReceiptText: undefined;
  Import: { kind: ImportKind } | undefined;
  Export: undefined;
};
