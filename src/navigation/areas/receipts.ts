import { PrinterScreen } from '../../screens/Printer/PrinterScreen';
import { ReceiptScreen } from '../../screens/Receipt/ReceiptScreen';
import { ReceiptsScreen } from '../../screens/Receipts/ReceiptsScreen';
import { RefundScreen } from '../../screens/Refund/RefundScreen';
import type { Area } from '../../types/routes';

export const receipts: Area = {
  screens: {
    Receipt: { component: ReceiptScreen, needs: 'till' },
    Receipts: { component: ReceiptsScreen, needs: 'till' },
    Refund: { component: RefundScreen, needs: 'till' },
    Printer: { component: PrinterScreen, needs: 'till' },
  },
};
