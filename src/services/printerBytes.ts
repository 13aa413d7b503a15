import {
  formatMoney,
  type MoneyStyle,
  paperLines,
  type PrinterMake,
  type PrinterSettings,
  type Slip,
} from '@baytill/domain';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

const encoderFor = (make: PrinterMake, columns = 48) =>
  new ReceiptPrinterEncoder({ language: 'esc-pos', codepageMapping: make, columns, newline: '\n', feedBeforeCut: 4 });

const known = new Map<string, boolean>();

/** Whether one of the make's code pages has the character, at a byte that is not a command. */
function canPrint(character: string, make: PrinterMake): boolean {
  const key = make + character;
  if (!known.has(key)) {
    // The three bytes before it choose the code page. The encoder writes "?" for what it lacks.
    const byte = encoderFor(make).codepage('auto').text(character).encode()[3] ?? 0;
    known.set(key, byte >= 0x80);
  }
  return known.get(key)!;
}

const LOOK_ALIKES: [RegExp, string][] = [
  [/[\p{Pd}−·•]/gu, '-'],
  [/[‘’‚]/g, "'"],
  [/[“”„]/g, '"'],
  [/×/g, 'x'],
  [/⁄/g, '/'],
  [/đ/g, 'd'],
  [/Đ/g, 'D'],
  [/\p{M}/gu, ''],
  [/[^ -~]/gu, '?'],
];

const nearestAscii = (character: string) =>
  LOOK_ALIKES.reduce((text, [pattern, plain]) => text.replace(pattern, plain), character.normalize('NFKD'));

/** Text in which every character prints as one column, and none can reach the printer as a command. */
function printable(text: string, make: PrinterMake, style: MoneyStyle): string {
  const inPlaceOf = (character: string) =>
    /\p{Sc}/u.test(character) && formatMoney(0, style).includes(character) ? style.currency : nearestAscii(character);
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[\t\p{Zs}]/gu, ' ')
    .replace(/(?!\n)\p{C}/gu, '')
    .replace(/[^\n -~]/gu, character => (canPrint(character, make) ? character : inPlaceOf(character)));
}

export interface PrintJob {
  slip?: Slip;
  openDrawer?: boolean;
}

/** A job in ESC/POS. */
export function printerBytes(
  { slip, openDrawer }: PrintJob,
  { make, columns }: Pick<PrinterSettings, 'make' | 'columns'>,
  style: MoneyStyle,
): Uint8Array {
  const encoder = encoderFor(make, columns).initialize().codepage('auto');
  if (openDrawer) {
    encoder.pulse();
  }
  if (slip) {
    for (const { text, bold = false, tall } of paperLines(slip, columns, raw => printable(raw, make, style))) {
      encoder
        .bold(bold)
        .height(tall ? 2 : 1)
        .line(text);
    }
    encoder.bold(false).height(1).cut('partial');
  }
  return encoder.encode();
}
