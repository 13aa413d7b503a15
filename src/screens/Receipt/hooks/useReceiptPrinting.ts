import { asCopy, type Receipt, type Slip } from '@baytill/domain';
import { useEffect, useRef, useState } from 'react';
import { usePrint, usePrinterSettings, useSendToPrinter } from '../../../components/receipts/usePrint';

/**
 * A fresh receipt opens the drawer for cash, and prints if this device prints after
 * each sale. Only the first paper of a fresh receipt is the original.
 */
export function useReceiptPrinting(receipt: Receipt, slip: Slip, fresh: boolean) {
  const settings = usePrinterSettings();
  const send = useSendToPrinter();
  const print = usePrint();
  const [tried, setTried] = useState(!fresh || Boolean(settings?.printAfterSale));
  const originalOut = useRef(!fresh);
  const arrived = useRef(false);

  async function asOriginal(printing: Promise<boolean>) {
    originalOut.current = true;
    originalOut.current = await printing;
  }

  useEffect(() => {
    if (fresh && settings && !arrived.current) {
      const openDrawer = settings.opensDrawer && receipt.payments.some(({ tender }) => tender === 'cash');
      if (settings.printAfterSale) {
        asOriginal(send({ slip, openDrawer }, settings));
      } else if (openDrawer) {
        send({ openDrawer }, settings);
      }
    }
    arrived.current = true;
  });

  return {
    label: tried ? 'Reprint' : 'Print',
    onPress() {
      setTried(tried || settings !== null);
      return originalOut.current ? print(asCopy(slip)) : asOriginal(print(slip));
    },
  };
}
