import { currencyDigits, importKind, isLocale } from '@baytill/domain';
import { z } from 'zod';
import { type AdminCommand, readFlags } from '../admin/adminCommand';
import { readSheetFile } from '../sheets/readTable';
import { readApart } from './read/readApart';

const checkFlags = z.object({
  currency: z.string().transform(currencyDigits).pipe(z.number('Give an ISO 4217 code, such as EUR.')),
  locale: z.string().refine(isLocale, 'Give a locale, such as en-GB.').default('en-US'),
});

export const checkImportCommand: AdminCommand = {
  usage: 'items|customers FILE --currency EUR [--locale en-US]',
  async run(args) {
    const { flags, positionals } = readFlags(args, checkFlags, true);
    const [kind, file] = z.tuple([importKind, z.string()]).safeParse(positionals).data ?? [];
    if (!kind || !file) {
      throw new Error('Say items or customers, then name one CSV or .xlsx file.');
    }
    const bytes = await readSheetFile(file);
    const reading = await readApart({ kind, bytes, locale: flags.locale, currencyDigits: flags.currency });
    const { unmatched, items, customers, problems, notes } = reading;
    if (unmatched.length > 0) {
      throw new Error(`No column is headed ${unmatched.join(' or ')}. Rename it, or match the columns in the app.`);
    }
    const itemRows = items.map(({ name, sku = null, barcode = null, ...rest }) => ({ name, sku, barcode, ...rest }));
    return { rows: kind === 'items' ? itemRows : customers, problems, notes };
  },
};
