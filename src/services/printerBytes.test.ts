import { connect } from 'node:net';
import { PRINTER_MAKES, receiptSlip, type Shop, type Slip } from '@baytill/domain';
import fc from 'fast-check';
import { paperOf } from '../../dev/stack/paper';
import { startTcpPrinter } from '../../dev/stack/tcpPrinter';
import { sampleLine, sampleSale, sampleScript, sampleShift } from '../../test/support/samples';
import { socketPrinters } from '../devices/socketPrinters';
import { printerBytes } from './printerBytes';

function sold(details: Partial<Shop>, lines) {
  const script = sampleScript(details);
  const { sale, payments } = sampleSale(script, sampleShift(script), lines);
  return {
    shop: script.shop,
    slip: receiptSlip(script.shop, { kind: 'sale', record: sale, payments, refunds: [], owed: 0 }),
  };
}

const { shop: dollars } = sampleScript();
const onPaper = (slip: Slip, shop = dollars, columns = 32) =>
  paperOf(printerBytes({ slip }, { make: 'epson', columns }, shop));
const texts = paper => paper.lines.map(line => line.text);
const ink = (text: string) => [...text.replace(/\s/g, '')].sort().join('');

test.each([32, 42, 48] as const)(
  'the bytes that reach a listener read as the preview, at %i columns',
  async columns => {
    const { shop, slip } = sold({ name: 'Autohaus Müller', currency: 'EUR', locale: 'de-DE' }, [
      sampleLine(1200, { name: 'Масло моторное', qty: 4.5, unit: 'L', taxRateBp: 1900, taxName: 'MwSt' }),
      sampleLine(6450, {
        name: 'Bremsbeläge vorne mit Verschleißanzeige und Zubehör',
        discount: { kind: 'percent', value: 1000 },
      }),
    ]);
    const listener = await startTcpPrinter();
    await socketPrinters(connect)(listener).print(
      printerBytes({ slip, openDrawer: true }, { make: 'epson', columns }, shop),
    );
    await listener.stop();

    const [paper] = listener.papers;
    const spread = (left: string, right: string) => left + right.padStart(columns - left.length);
    expect(paper).toMatchObject({ cut: true, drawerOpened: true });
    expect(texts(paper)[0].trim()).toBe('Autohaus Müller');
    expect(texts(paper)).toEqual(
      expect.arrayContaining([spread('Масло моторное', '54,00 €'), '  4,5 L × 12,00 €', spread('MwSt 19%', '10,26 €')]),
    );
    expect(paper.lines).toContainEqual({ text: spread('Total', '122,31 €'), bold: true, tall: true });

    const shown = slip.map(block => (block.kind === 'row' ? block.label + block.value : (block.text ?? '')));
    expect(
      ink(
        texts(paper)
          .filter(text => !/^-+$/.test(text))
          .join(''),
      ),
    ).toBe(ink(shown.join('')));
  },
);

test.each([
  ['INR', 'en-IN', 'INR1,234.50'],
  ['EUR', 'fr-FR', '1 234,50 €'],
  ['GBP', 'en-GB', '£1,234.50'],
  ['JPY', 'ja-JP', 'JPY123,450'],
  ['UAH', 'uk-UA', '1 234,50 '],
  ['EGP', 'ar-EG', '1,234.50'],
])('%s in %s prints a readable total in its column', (currency, locale, total) => {
  const { shop, slip } = sold({ currency, locale }, [sampleLine(123_450)]);
  const line = texts(onPaper(slip, shop)).find(text => text.startsWith('Total'));
  expect(line).toContain(total);
  expect(line).toMatch(/^[^?]{32}$/);
});

test.each(Object.keys(PRINTER_MAKES))('no text sends a command to a printer of make %s', make => {
  // Code page 437 draws arrows and faces at the bytes of ESC, GS and DLE.
  const awkward = fc.constantFrom(...'\x1b\x1d\x10\x04\x1c\x00\x7f\x9b\r\n\t←↔►♦∟☺⌂pV@ é€Ж😀');
  const bytesFor = (text: string) => {
    const slip: Slip = [
      { kind: 'title', text },
      { kind: 'row', label: text, value: text, look: 'item' },
    ];
    return [...printerBytes({ slip }, { make, columns: 32 }, dollars)];
  };
  fc.assert(
    fc.property(fc.string({ unit: awkward, maxLength: 60, size: 'max' }), text => {
      const { lines, drawerOpened } = paperOf(Uint8Array.from(bytesFor(text)));
      expect(drawerOpened).toBe(false);
      expect(
        bytesFor(text)
          .join()
          .match(/\b29,86,/g),
      ).toHaveLength(1);
      expect(lines.filter(line => line.text.includes('[') || line.text.length > 32)).toEqual([]);
    }),
    { seed: 4, numRuns: 8 },
  );
});

test('the drawer opens without feeding paper', () => {
  const bytes = printerBytes({ openDrawer: true }, { make: 'epson', columns: 48 }, dollars);
  expect(paperOf(bytes)).toEqual({ lines: [], cut: false, drawerOpened: true });
  expect(bytes).not.toContain(0x0a);
});

test('a make gets its own number for a code page', () => {
  const pageFor = make =>
    [...printerBytes({ slip: [{ kind: 'text', text: 'Ж' }] }, { make, columns: 32 }, dollars)].join();
  expect(pageFor('epson')).toContain('27,116,17,134');
  expect(pageFor('citizen')).toContain('27,116,7,134');
});

test.each([
  ['น้ำมัน ฿', '27,116,21,185,233,211,193,209,185,32,223'],
  ['Nguyễn', '78,103,117,121,27,116,30,212,110'],
])('%s prints from its own code page', (text, bytes) => {
  const job = printerBytes({ slip: [{ kind: 'text', text }] }, { make: 'epson', columns: 32 }, dollars);
  expect([...job].join()).toContain(bytes);
});

test('Vietnamese loses its accents on a make that has no code page for it', () => {
  const job = printerBytes(
    { slip: [{ kind: 'text', text: 'Nguyễn Dầu' }] },
    { make: 'epson/legacy', columns: 32 },
    dollars,
  );
  expect(texts(paperOf(job))).toEqual(['Nguyen Dau']);
});

test('a heading’s weight and height end with its line, and a blank line stays', () => {
  const { lines } = onPaper([
    { kind: 'title', text: 'Müller' },
    { kind: 'text', text: 'Масло\n\nGrüße' },
  ]);
  expect(lines.map(({ text, bold, tall }) => [text.trim(), bold || tall])).toEqual([
    ['Müller', true],
    ['Масло', false],
    ['', false],
    ['Grüße', false],
  ]);
});
