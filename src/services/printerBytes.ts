import {
  formatMoney,
  type MoneyStyle,
  paperLines,
  type PrinterMake,
  type PrinterSettings,
  type Slip,
} from '@baytill/domain';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import { weakMapMemoize } from '@reduxjs/toolkit';

/** The commonest first. Left to itself the encoder takes € from a Turkish page that few printers draw it in. */
// prettier-ignore
const CODE_PAGES = [
  'cp437', 'cp858', 'windows1252', 'cp850', 'cp852', 'cp866', 'windows1250', 'windows1251', 'windows1253', 'cp737',
  'windows1254', 'cp857', 'windows1257', 'windows1255', 'cp862', 'windows1256', 'windows1258', 'rk1048',
  'tcvn3', 'tcvn3capitals', 'cp874', 'thai11', 'thai13',
] as const;

const pagesOf = weakMapMemoize((make: PrinterMake) =>
  CODE_PAGES.filter(page => {
    try {
      return new ReceiptPrinterEncoder({ codepageMapping: make }).codepage(page);
    } catch {
      return false;
    }
  }),
);

const encoderFor = (make: PrinterMake, columns = 48) =>
  new ReceiptPrinterEncoder({
    codepageMapping: make,
    codepageCandidates: pagesOf(make),
    columns,
    newline: '\n',
    feedBeforeCut: 4,
  });

/**
 * The three bytes that choose a character's code page, then its own, or "?". The encoder copies a whole
 * page for each character that it is given, which takes seconds a receipt on a phone, so it is asked once.
 */
const encoded = weakMapMemoize((character: string, make: PrinterMake) => [
  ...encoderFor(make).codepage('auto').text(character).encode().subarray(0, 4),
]);

/** Whether one of the make's code pages has the character, at a byte that is not a command. */
const canPrint = (character: string, make: PrinterMake) => (encoded(character, make)[3] ?? 0) >= 0x80;

function lineBytes(text: string, make: PrinterMake): number[] {
  let page: number | undefined;
  return [...text].flatMap(character => {
    if (character <= '~') {
      return character.charCodeAt(0);
    }
    const bytes = encoded(character, make);
    const isChosen = bytes[2] === page;
    page = bytes[2];
    return isChosen ? bytes.slice(3) : bytes;
  });
}

const LOOK_ALIKES: [RegExp, string][] = [
  [/[\p{Pd}−·•]/gu, '-'],
  [/[‘’‚]/g, "'"],
  [/[“”„]/g, '"'],
  [/×/g, 'x'],
  [/(\d)⁄/g, ' $1/'],
  [/٫/g, '.'],
  [/٬/g, ','],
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
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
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
  const encoder = encoderFor(make, columns).initialize();
  if (slip) {
    for (const { text, bold = false, tall } of paperLines(slip, columns, raw => printable(raw, make, style))) {
      encoder
        .bold(bold)
        .height(tall ? 2 : 1)
        .raw(lineBytes(text, make))
        .newline();
    }
    encoder.bold(false).height(1).cut('partial');
  }
  return Uint8Array.from([...(openDrawer ? encoderFor(make).pulse().encode() : []), ...encoder.encode()]);
}
