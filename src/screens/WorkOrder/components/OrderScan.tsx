import { addScannedLine, formatNumber, recordsOf } from '@baytill/domain';
import type { ComponentType } from 'react';
import { toast } from '../../../components';
import { useItemScan } from '../../../components/barcodes/useItemScan';
import { useNewLine } from '../../../components/lines';
import { useShop } from '../../../redux/hooks';
import { useJobCommit } from '../hooks/useJobCommit';

interface OrderScanProps {
  orderId: string;
  /** The scanner or the camera. */
  Reader: ComponentType<{ onCode(code: string): unknown }>;
}

/** Puts what is scanned onto an order. */
export function OrderScan({ orderId, Reader }: OrderScanProps) {
  const { locale } = useShop();
  const change = useJobCommit(orderId);
  const { addItem, dialog } = useNewLine(async scanned => {
    const stored = await change((ctx, job) => addScannedLine(ctx, job, scanned));
    const { qty, name, state } = recordsOf(stored, 'WorkOrderLine')[0]!;
    toast.done(`${formatNumber(qty, locale)} × ${name} ${state === 'proposed' ? 'proposed' : 'on the order'}`);
  });
  return (
    <>
      <Reader onCode={useItemScan(addItem).onCode} />
      {dialog}
    </>
  );
}
