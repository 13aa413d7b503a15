export interface PrinterAddress {
  host: string;
  port: number;
}

export interface ReceiptPrinter {
  /** Resolves once the printer has taken every byte. A failure's message is written for the user. */
  print(bytes: Uint8Array): Promise<void>;
}

export const PRINTER_OFFLINE = 'Printer offline';
