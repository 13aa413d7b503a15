import {
  PRINTER_OFFLINE,
  type PrinterAddress,
  PrinterUnanswered,
  type ReceiptPrinter,
} from '../../../src/devices/ReceiptPrinter';

/** A browser has no TCP, so the preview's server opens the socket. */
export const printer = ({ host, port }: PrinterAddress): ReceiptPrinter => ({
  async print(bytes, options) {
    const query = new URLSearchParams({ host, port: String(port), mute: String(options?.mute) });
    const reply = await fetch(`/print-bridge?${query}`, { method: 'PUT', body: bytes.slice() }).catch(() => null);
    if (reply?.status === 504) {
      throw new PrinterUnanswered();
    }
    if (!reply?.ok) {
      throw new Error((await reply?.text()) || PRINTER_OFFLINE);
    }
  },
});
