import { type ModifierGroup, modifierGroupSchema, parseAmount, typed } from '@baytill/domain';

const TAX = /^(?:tax|impuesto)[ _]?[-–_][ _]?"?(.{1,200}?)"?[ _]?[(（]([\d.,]+) ?%[)）]$/i;
const MODIFIER =
  /^(?:modifier(?:[ _]set)?|modificador)[ _]?[-–][ _]?"?(.{1,200}?)"?(?: \((required|optional), (one|any) of: (.*)\))?$/i;
const OPTION = /"((?:[^"]|""){1,200})" (-?[\d.]+)/g;

const choicesSchema = modifierGroupSchema.pick({ required: true, multi: true, options: true });

export interface NamedGroup {
  name: string;
  /** Other tills' exports have only the name. */
  choices?: Pick<ModifierGroup, 'required' | 'multi' | 'options'>;
}

/** Modifier - "Fitting" (optional, one of: "Fitted" 2.00) */
export function modifierHeading({ name, required, multi, options }: ModifierGroup, digits: number): string {
  const listed = options.map(
    option => `"${option.name.replaceAll('"', '""')}" ${(option.priceDelta / 10 ** digits).toFixed(digits)}`,
  );
  return `Modifier - "${name}" (${required ? 'required' : 'optional'}, ${multi ? 'any' : 'one'} of: ${listed.join(', ')})`;
}

function choicesOf([need, count, listed]: string[], digits: number): NamedGroup['choices'] {
  const options = [...(listed?.matchAll(OPTION) ?? [])].map(([, name, price]) => ({
    name: name!.replaceAll('""', '"'),
    priceDelta: parseAmount(price!, { locale: 'en', digits, signed: true }),
  }));
  return need
    ? choicesSchema.safeParse({ required: need === 'required', multi: count === 'any', options }).data
    : undefined;
}

/** The columns of Y and N that tills write for each tax and each modifier group, named in their headings. */
export function tickColumns(headings: string[], currencyDigits: number) {
  const matching = (pattern: RegExp) =>
    headings.flatMap((heading, at) => {
      const [, named, ...parts] = pattern.exec(heading.replace(/\s/g, ' ')) ?? [];
      const name = typed.label.safeParse(named).data;
      return name ? { at, name, parts } : [];
    });
  return {
    taxes: matching(TAX).map(({ parts, ...tax }) => ({ ...tax, rateBp: typed.taxRate.safeParse(parts[0]).data })),
    modifiers: matching(MODIFIER).map(({ at, name, parts }) => ({
      at,
      group: { name, choices: choicesOf(parts, currencyDigits) } as NamedGroup,
    })),
  };
}

export type TickColumns = ReturnType<typeof tickColumns>;
