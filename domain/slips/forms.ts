import { z } from 'zod';
import { formatNumber, type MoneyStyle } from '../money';
import { MONEY_TENDERS, recordFields } from '../records';
import type { RefundableLine } from '../refunds';
import * as typed from '../typed';

const reason = typed.required('Enter a reason.');
const moneyTender = { tender: z.enum(MONEY_TENDERS), reference: typed.label };

/** How many of each line go back, by its id. Blank is none. */
const refundQuantities = (lines: readonly RefundableLine[], locale: string) =>
  z.object(
    Object.fromEntries(
      lines.map(({ line, left }) => [
        line.id,
        typed
          .orBlank(typed.decimal(locale))
          .transform(qty => qty ?? 0)
          .refine(qty => qty <= left, `Only ${formatNumber(left, locale)} left to refund.`),
      ]),
    ),
  );

export const refundForm = (lines: readonly RefundableLine[], locale: string) =>
  z.object({ quantities: refundQuantities(lines, locale), reason, ...moneyTender, restock: z.boolean() });

/** The amount is typed without its sign. */
export const correctionForm = (style: MoneyStyle) =>
  z.object({
    tender: z.enum([...MONEY_TENDERS, 'on_account']),
    reference: typed.label,
    amount: typed.amount(style),
    customerId: z.string().nullish(),
  });

export const adjustmentForm = (style: MoneyStyle) =>
  z.object({ amount: typed.amount(style, true), reason, day: recordFields.day });

export const writeOffForm = (style: MoneyStyle) => z.object({ amount: typed.positiveAmount(style), reason });

export const payBackForm = (style: MoneyStyle) => z.object({ amount: typed.positiveAmount(style), ...moneyTender });
