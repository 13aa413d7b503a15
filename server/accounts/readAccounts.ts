import { type Role, RuleError, typed } from '@baytill/domain';
import { z } from 'zod';
import { cellText, isRoundedCode } from '../sheets/cells';
import { readTable } from '../sheets/readTable';

const letters = (text: string) => text.toLowerCase().replace(/[^a-z]/g, '');

const ROLE_WORDS = new Map<string, Role>([
  ['owner', 'owner'],
  ['manager', 'owner'],
  ['advisor', 'advisor'],
  ['serviceadvisor', 'advisor'],
  ['cashier', 'cashier'],
]);

const given = typed.required('It is empty.');
const retailId = given.refine(
  id => !isRoundedCode(id),
  'A spreadsheet has rounded this id. Format the column as text and export it again.',
);

const accountRow = z.object({
  'account id': retailId,
  'e-mail': typed.email,
  name: given,
  role: z
    .string()
    .transform(text => ROLE_WORDS.get(letters(text)))
    .pipe(z.custom<Role>(Boolean, 'Use owner, manager, advisor or cashier.')),
  'shop id': retailId,
  'shop name': typed.label,
  currency: typed.label,
  'time zone': typed.label,
  locale: typed.label,
});

export type RetailAccount = z.infer<typeof accountRow> & { row: number };

const COLUMNS = accountRow.keyof().options;
const NEEDED = ['account id', 'e-mail', 'name', 'role', 'shop id'];
const ALSO_HEADED: Record<string, string[]> = {
  'account id': ['auth subject', 'subject', 'user id'],
  'e-mail': ['e-mail address'],
  name: ['full name'],
  'shop id': ['store id'],
  'shop name': ['store name'],
};

const MOST_SHOWN = 50;

export function refuseIfAny(problems: readonly string[]): void {
  if (problems.length > 0) {
    const more = problems.length > MOST_SHOWN ? [`And ${problems.length - MOST_SHOWN} more.`] : [];
    throw new Error(['Nothing was loaded.', ...problems.slice(0, MOST_SHOWN), ...more].join('\n'));
  }
}

const placesIn = (headings: string[]) =>
  COLUMNS.map(column => {
    const names = [column, ...(ALSO_HEADED[column] ?? [])].map(letters);
    return { column, at: headings.findIndex(heading => names.includes(letters(heading))) };
  });

const countHeadings = (texts: string[]) => placesIn(texts).filter(({ at }) => at >= 0).length;

function withEncodingHint(error: unknown): never {
  throw error instanceof RuleError && error.field === 'encoding'
    ? new Error(`${error.message} Or add a flag such as --encoding windows-1252 or --encoding utf-16.`)
    : error;
}

export async function readAccounts(bytes: Buffer, encoding?: string): Promise<RetailAccount[]> {
  const { headings, rows } = await readTable(bytes, countHeadings, encoding).catch(withEncodingHint);
  const places = placesIn(headings);
  refuseIfAny(
    places
      .filter(({ column, at }) => at < 0 && NEEDED.includes(column))
      .map(({ column }) => `The file has no "${column}" heading.`),
  );

  const problems: string[] = [];
  const firstRowOf = new Map<string, number>();
  const accounts = rows.flatMap(({ cells, row }) => {
    const { data, error } = accountRow.safeParse(
      Object.fromEntries(places.map(({ column, at }) => [column, cellText(cells[at])])),
    );
    if (error) {
      problems.push(...error.issues.map(issue => `Row ${row}, ${String(issue.path[0])}: ${issue.message}`));
      return [];
    }
    const id = data['account id'];
    if (firstRowOf.has(id)) {
      problems.push(`Row ${row}, account id: Row ${firstRowOf.get(id)} has it too.`);
    }
    firstRowOf.set(id, firstRowOf.get(id) ?? row);
    return { ...data, row };
  });
  refuseIfAny(problems);
  return accounts;
}
