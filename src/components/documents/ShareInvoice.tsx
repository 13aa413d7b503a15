import { receiptSlip, showNumber } from '@baytill/domain';
import { useState } from 'react';
import { IconButton, type Tone } from '..';
import { useAppDispatch, useShop } from '../../redux/hooks';
import { readStored } from '../../redux/thunks/commit';
import { readReceipt } from '../../storage/queries/receipts';
import { ShareDialog, type SharedDocument } from './ShareDialog';

/** For the bar of a sale's receipt, or of the order that it invoiced. */
export function ShareInvoice({ saleId, tone = 'onBrand' }: { saleId: string; tone?: Tone }) {
  const dispatch = useAppDispatch();
  const shop = useShop();
  const [shared, setShared] = useState<SharedDocument>();

  async function open() {
    const receipt = await dispatch(readStored(read => readReceipt(read, 'sale', saleId)));
    setShared({
      request: { document: 'invoice', subjectId: saleId },
      reference: receipt.kind === 'sale' ? showNumber(receipt.record) : '',
      customerId: receipt.record.customerId,
      slip: receiptSlip(shop, receipt),
    });
  }

  return (
    <>
      <IconButton icon="share-outline" label="Share invoice" tone={tone} onPress={open} />
      {shared && <ShareDialog {...shared} onClose={() => setShared(undefined)} />}
    </>
  );
}
