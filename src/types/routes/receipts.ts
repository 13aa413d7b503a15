import type { ReceiptRow } from '@baytill/domain';

export type ReceiptRoutes = {
  Receipts: undefined;
  /** `fresh` when it was made a moment ago. */
  Receipt: Pick<ReceiptRow, 'kind' | 'id'> & { fresh?: boolean };
  Refund: { saleId: string };
  Printer: undefined;
};
