import { z } from 'zod';
import type { MoneyStyle } from '../money';
import { MONEY_TENDERS, recordFields } from '../records';
import * as typed from '../typed';

/** The amount is typed without its sign. */
export const correctionForm = (style: MoneyStyle) =>
  z.object({
    tender: z.enum([...MONEY_TENDERS, 'on_account']),
    reference: typed.label,
    amount: typed.amount(style),
    customerId: z.string().nullish(),
  });

export const adjustmentForm = (style: MoneyStyle) =>
  z.object({ amount: typed.amount(style, true), reason: typed.reason, day: recordFields.day });

export const writeOffForm = (style: MoneyStyle) =>
  z.object({ amount: typed.positiveAmount(style), reason: typed.reason });

export const payBackForm = (style: MoneyStyle) =>
  z.object({ amount: typed.positiveAmount(style), tender: z.enum(MONEY_TENDERS), reference: typed.label });
