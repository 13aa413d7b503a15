import { z } from 'zod';
import { LIMITS } from '../limits';
import type { MoneyStyle } from '../money';
import { ITEM_TYPES } from '../records';
import { typedStock } from '../stock';
import * as typed from '../typed';

/** A field that its form is hiding: whatever it still holds is dropped. */
const hidden = z.string().transform(() => null);

const pricing = (style: MoneyStyle) =>
  z.discriminatedUnion('openPrice', [
    z.object({ openPrice: z.literal(true), price: hidden }),
    z.object({ openPrice: z.literal(false), price: typed.amount(style) }),
  ]);

const stockKeeping = (locale: string) =>
  z.discriminatedUnion('tracksStock', [
    z.object({
      tracksStock: z.literal(true),
      lowStock: typed.orBlank(typedStock(locale)),
      firstCount: typed.orBlank(typedStock(locale)),
    }),
    z.object({ tracksStock: z.literal(false), lowStock: hidden, firstCount: hidden }),
  ]);

export const itemForm = (style: MoneyStyle) =>
  z
    .object({
      name: typed.required("Enter the item's name."),
      type: z.enum(ITEM_TYPES),
      unit: typed.label,
      categoryId: z.string().nullable(),
      taxId: z.string().nullable(),
      sku: typed.label,
      barcode: typed.label,
      modifierGroupIds: z
        .array(z.string())
        .max(LIMITS.modifiersPerLine, `An item can have at most ${LIMITS.modifiersPerLine} modifier groups.`),
      cost: typed.orBlank(typed.amount(style)),
    })
    .and(pricing(style))
    .and(stockKeeping(style.locale));

export const categoryForm = z.object({ name: typed.required("Enter the category's name."), colour: z.string() });

export const modifierGroupForm = (style: MoneyStyle) =>
  z.object({
    name: typed.required("Enter the group's name."),
    required: z.boolean(),
    multi: z.boolean(),
    options: z
      .array(
        z.object({
          name: typed.required('Enter its name.'),
          priceDelta: typed.orBlank(typed.amount(style, true)).transform(delta => delta ?? 0),
        }),
      )
      // A sale tells options apart by their names.
      .superRefine((options, issues) =>
        options.forEach(({ name }, index) => {
          if (name && options.findIndex(other => other.name === name) < index) {
            issues.addIssue({ code: 'custom', path: [index, 'name'], message: 'Another option has this name.' });
          }
        }),
      ),
  });

export function catalogueDiscountForm(style: MoneyStyle) {
  const name = typed.required("Enter the discount's name.");
  const percent = typed.percent(style.locale).refine(value => value > 0, 'Enter a percent above zero.');
  return z.discriminatedUnion('kind', [
    z.object({ name, kind: z.literal('percent'), value: percent }),
    z.object({ name, kind: z.literal('amount'), value: typed.positiveAmount(style) }),
  ]);
}

export const taxForm = z.object({
  name: typed.required("Enter the tax's name."),
  rateBp: typed.taxRate,
  isDefault: z.boolean(),
});
