import { ScannerInput } from '../barcodes/ScannerInput';
import { useItemScan } from '../barcodes/useItemScan';
import { useNewLine } from '../lines';
import { useCart } from './useCart';

/** Puts what is scanned into the cart. Render `scanner`. */
export function useCartScan() {
  const { addItem, dialog } = useNewLine(useCart().addScanned);
  const scan = useItemScan(addItem);
  const scanner = (
    <>
      <ScannerInput onCode={scan.onCode} />
      {dialog}
    </>
  );
  return { ...scan, scanner };
}
