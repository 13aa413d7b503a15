import { z } from 'zod';
import { amountAsText, type MoneyStyle, numberAsText, percentOf } from '../money';
import type { AppliedDiscount, Discount } from '../records';
import { sortByName } from '../search';
import * as typed from '../typed';

export interface TypedDiscount {
  /** `none`, `percent`, `amount`, or the id of a discount on offer. */
  discountChoice: string;
  discountValue: string;
}

/** The catalogue's discounts. One that is already applied stays as it was when it was given. */
export function discountsOnOffer(catalogue: readonly Discount[], applied?: AppliedDiscount | null): AppliedDiscount[] {
  const others = sortByName(catalogue).flatMap(({ id, name, kind, value }) =>
    id === applied?.id ? [] : { id, name, kind, value },
  );
  return applied?.id ? [applied, ...others] : others;
}

export function typedDiscount(discount: AppliedDiscount | null | undefined, style: MoneyStyle): TypedDiscount {
  if (!discount || discount.id) {
    return { discountChoice: discount?.id ?? 'none', discountValue: '' };
  }
  const { kind, value } = discount;
  return {
    discountChoice: kind,
    discountValue: kind === 'percent' ? numberAsText(percentOf(value), style.locale) : amountAsText(value, style),
  };
}

export const appliedDiscountForm = (style: MoneyStyle, onOffer: readonly AppliedDiscount[]) =>
  z
    .object({ discountChoice: z.string(), discountValue: z.string() })
    .transform(({ discountChoice: kind, discountValue: input }, ctx): { discount: AppliedDiscount | null } => {
      if (kind !== 'percent' && kind !== 'amount') {
        return { discount: onOffer.find(({ id }) => id === kind) ?? null };
      }
      const { data: value, error } = (kind === 'percent' ? typed.percent(style.locale) : typed.amount(style)).safeParse(
        input,
      );
      if (error) {
        ctx.addIssue({ code: 'custom', input, path: ['discountValue'], message: error.issues[0]?.message });
      }
      return { discount: value ? { kind, value } : null };
    });
