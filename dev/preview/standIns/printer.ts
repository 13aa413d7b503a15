import { PRINTER_OFFLINE, type PrinterAddress, type ReceiptPrinter } from '../../../src/devices/ReceiptPrinter';

/** A browser has no TCP, so the preview's server opens the socket. */
export const printer = ({ host, port }: PrinterAddress): ReceiptPrinter => ({
  async print(bytes) {
    const query = new URLSearchParams({ host, port: String(port) });
    const reply = await fetch(`/print-bridge?${query}`, { method: 'PUT', body: bytes.slice() }).catch(() => null);
    if (!reply?.ok) {
      throw new Error((await reply?.text()) || PRINTER_OFFLINE);
    }
  },
});
