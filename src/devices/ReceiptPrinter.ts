export interface PrinterAddress {
  host: string;
  port: number;
}

export interface PrintOptions {
  /** This printer ignores status requests, so a job that was sent whole counts as printed. */
  mute?: boolean;
}

export interface ReceiptPrinter {
  /** Resolves once the printer has taken every byte. A failure's message is written for the user. */
  print(bytes: Uint8Array, options?: PrintOptions): Promise<void>;
}

export const PRINTER_OFFLINE = 'Printer offline';

/** Something took the whole job and never said a word. Only a person can tell whether it printed. */
export class PrinterUnanswered extends Error {
  constructor() {
    super(PRINTER_OFFLINE);
  }
}
