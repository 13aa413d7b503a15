import { z } from 'zod';
import { formatMoney } from '../money';
import type { Shop } from '../records';
import { passage, row, shopHeader, type Slip, slipOf, words } from './slip';

/** Each make numbers its code pages in its own way. */
export const PRINTER_MAKES = {
  epson: 'Epson',
  'epson/legacy': 'Older Epson, or another make',
  bixolon: 'Bixolon',
  citizen: 'Citizen',
  fujitsu: 'Fujitsu',
  hp: 'HP',
  metapace: 'Metapace',
  'pos-5890': 'POS-5890 (Zjiang, Netum)',
  'pos-8360': 'POS-8360',
  star: 'Star, in ESC/POS mode',
  sunmi: 'Sunmi',
  xprinter: 'Xprinter',
} as const;
export type PrinterMake = keyof typeof PRINTER_MAKES;

const HOST_PROBLEM = "Enter the printer's IP address, like 192.168.1.50.";
const PORT_PROBLEM = 'Enter a port from 1 to 65535.';

export const printerForm = z.object({
  host: z
    .string()
    .trim()
    // Self-test pages pad the numbers with zeros, and some keypads have only a comma.
    .overwrite(host => (/^[\d., ]+$/.test(host) ? host.replace(/ *[.,] */g, '.').replace(/\b0+(?=\d)/g, '') : host))
    .refine(host => !/^[^:]+:\d+$/.test(host), { error: 'Put the number after the colon in Port.', abort: true })
    .refine(host => (/^[\d.]*$/.test(host) ? z.ipv4() : z.hostname()).safeParse(host).success, HOST_PROBLEM),
  port: z
    .string()
    .trim()
    .regex(/^\d+$/, PORT_PROBLEM)
    .transform(Number)
    .refine(port => port >= 1 && port <= 65_535, PORT_PROBLEM),
  /** Characters in a line. */
  columns: z.literal([32, 42, 48]),
  make: z.enum(Object.keys(PRINTER_MAKES) as PrinterMake[]),
  printAfterSale: z.boolean(),
  opensDrawer: z.boolean(),
  /** It prints, but ignores status requests. A test print finds this out. */
  mute: z.boolean().optional(),
});
export type PrinterSettings = z.output<typeof printerForm>;

export const testSlip = (shop: Shop, { host, port, make, columns }: PrinterSettings): Slip =>
  slipOf(
    shopHeader(shop),
    [words('heading', 'Test print'), row('Printer', `${host}:${port}`), row('Make', PRINTER_MAKES[make])],
    passage('This should fill one line', `[${'='.repeat(columns - 2)}]`),
    passage('These should read clearly', 'Müller, Масло, € £ $'),
    [row('Total', formatMoney(123_456, shop), 'total')],
  );
