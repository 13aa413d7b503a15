import { z } from 'zod';
import { LIMITS } from '../limits';
import { amountAsText, type MoneyStyle, numberAsText } from '../money';
import { type BillLine, type Discount, ITEM_TYPES, type Modifier, type ModifierGroup, type Tax } from '../records';
import { sortByName } from '../search';
import * as typed from '../typed';
import { lineTax } from './bill';
import { appliedDiscountForm, discountsOnOffer, typedDiscount } from './discountForm';

/** A line that is in no catalogue. Its price is still to be asked for. */
export const oneOffLine = (id: string, name: string, tax: Tax | undefined): BillLine => ({
  id,
  name,
  type: 'part',
  ...lineTax(tax),
  qty: 1,
  unitPrice: 0,
  modifiers: [],
});

/** A modifier group, with the places of the options that a line has. */
export type GroupOnOffer = Pick<ModifierGroup, 'name' | 'required' | 'multi' | 'options'> & { picked: number[] };

/** A line's modifiers keep their prices, and stay on offer after the catalogue has dropped them. */
function groupsOnOffer(groups: readonly ModifierGroup[], applied: readonly Modifier[]): GroupOnOffer[] {
  const offered = groups.map((group): GroupOnOffer => ({ ...group, options: [...group.options], picked: [] }));
  const place = (modifier: Modifier, samePrice: boolean) =>
    offered.some(({ options, picked, multi }) => {
      const at = options.findIndex(
        ({ name, priceDelta }, index) =>
          name === modifier.name && (!samePrice || priceDelta === modifier.priceDelta) && !picked.includes(index),
      );
      const fits = at >= 0 && (multi || picked.length === 0);
      if (fits) {
        options[at] = modifier;
        picked.push(at);
      }
      return fits;
    });
  const options = applied.filter(modifier => !place(modifier, true)).filter(modifier => !place(modifier, false));
  const dropped = { name: 'Other modifiers', required: false, multi: true, options, picked: [...options.keys()] };
  return [...offered, dropped].filter(group => group.options.length > 0);
}

const picksOf = (groups: readonly GroupOnOffer[]) =>
  z.array(z.array(z.number())).superRefine((picks, ctx) => {
    groups.forEach(({ required, multi }, index) => {
      if (required && picks[index]!.length === 0) {
        ctx.addIssue({ code: 'custom', path: [index], message: multi ? 'Choose at least one.' : 'Choose one.' });
      }
    });
    if (picks.flat().length > LIMITS.modifiersPerLine) {
      ctx.addIssue({ code: 'custom', path: [0], message: `Choose at most ${LIMITS.modifiersPerLine} modifiers.` });
    }
  });

interface LineCatalogue {
  /** Those of the line's item. */
  groups: readonly ModifierGroup[];
  discounts: readonly Discount[];
  taxes: readonly Tax[];
}

/** The form that edits a line: what it offers, what it starts with, and its rules, which give the edited line. */
export function billLineForm<Line extends BillLine>(line: Line, style: MoneyStyle, catalogue: LineCatalogue) {
  const groups = groupsOnOffer(catalogue.groups, line.modifiers);
  const discounts = discountsOnOffer(catalogue.discounts, line.discount);
  const taxes: Pick<BillLine, 'taxName' | 'taxRateBp'>[] = [undefined, ...sortByName(catalogue.taxes)].map(lineTax);
  const { taxName = null, taxRateBp } = line;
  const isOwn = (tax: (typeof taxes)[number]) => tax.taxName === taxName && tax.taxRateBp === taxRateBp;
  if (!taxes.some(isOwn)) {
    taxes.push({ taxName, taxRateBp });
  }

  const schema = z
    .object({
      name: typed.required('Say what this line is for.'),
      type: z.enum(ITEM_TYPES),
      qty: typed.quantity(style.locale),
      unitPrice: typed.amount(style),
      tax: z.number(),
      picks: picksOf(groups),
    })
    .and(appliedDiscountForm(style, discounts))
    .transform(({ tax, picks, ...fields }): Line => ({
      ...line,
      ...fields,
      ...taxes[tax],
      modifiers: groups.flatMap(({ options }, group) => options.filter((_, at) => picks[group]!.includes(at))),
    }));
  const values: z.input<typeof schema> = {
    name: line.name,
    type: line.type,
    qty: numberAsText(line.qty, style.locale),
    unitPrice: amountAsText(line.unitPrice, style),
    tax: taxes.findIndex(isOwn),
    picks: groups.map(({ picked }) => picked),
    ...typedDiscount(line.discount, style),
  };
  return { schema, values, groups, discounts, taxes };
}
