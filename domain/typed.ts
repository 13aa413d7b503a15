import { z } from 'zod';
import { LIMITS } from './limits';
import { amountAsText, type MoneyStyle, parseAmount } from './money';
import { recordFields, withoutUnstorable } from './records';

// Schemas that turn what people type into record values, with messages for the field.

const tidy = (most: number) =>
  z.string().overwrite(withoutUnstorable).trim().max(most, `Use at most ${most} characters.`);

export const required = (message: string) => tidy(LIMITS.nameLength).min(1, message);
export const reason = required('Enter a reason.');
export const label = tidy(LIMITS.nameLength).transform(value => value || null);
export const text = tidy(LIMITS.textLength).transform(value => value || null);

/** Lets a field be left blank, which gives null. */
export const orBlank = <T>(schema: z.ZodType<T, string>) =>
  z
    .string()
    .transform(value => value.trim() || null)
    .pipe(schema.nullable());

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address, like name@example.com.').max(LIMITS.nameLength));

const scaled = (options: Parameters<typeof parseAmount>[1], message: string) =>
  z
    .string()
    .transform(value => parseAmount(value, options))
    .pipe(z.number(message));

/** Minor units, zero or more unless `signed`. */
export const amount = (style: MoneyStyle, signed = false) =>
  scaled(
    { locale: style.locale, digits: style.currencyDigits, signed },
    `Enter an amount, like ${amountAsText(1250, style)}.`,
  ).refine(value => Math.abs(value) <= LIMITS.price, 'That amount is too large.');

export const positiveAmount = (style: MoneyStyle) =>
  amount(style).refine(value => value > 0, 'Enter an amount above zero.');

/** A number with up to three decimals, zero or more unless `signed`. */
export const decimal = (locale: string, signed = false) =>
  scaled({ locale, digits: 3, signed }, 'Enter a number with at most three decimals.').transform(value => value / 1000);

export const quantity = (locale: string) => decimal(locale).pipe(recordFields.quantity);

export const wholeNumber = (locale: string, most: number) =>
  scaled({ locale, digits: 0 }, 'Enter a whole number.').refine(value => value <= most, `Enter at most ${most}.`);

/** A discount's percent, as basis points. */
export const percent = (locale: string) =>
  z
    .string()
    .transform(value => value.replace('%', ''))
    .pipe(scaled({ locale, digits: 2 }, 'Enter a percent, like 10.'))
    .refine(value => value <= 10_000, 'A discount cannot be over 100%.');

/** A tax's percent, as basis points. No rate reaches the thousands, so either mark is decimal. */
export const taxRate = z
  .string()
  .transform(value => value.replace('%', '').replace(',', '.'))
  .pipe(scaled({ locale: 'en', digits: 4 }, 'Enter a percent, like 20.'))
  .transform(value => value / 100)
  .pipe(recordFields.rateBp);
