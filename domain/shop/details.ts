import { z } from 'zod';
import type { CommandContext } from '../command';
import { currencyDigits, formatMoney } from '../money';
import type { Change, Shop } from '../records';
import { RuleError } from '../RuleError';
import * as typed from '../typed';

export const shopDetailsForm = z.object({
  name: typed.required("Enter the shop's name."),
  address: typed.text,
  phone: typed.label,
  email: typed.orBlank(typed.email),
  taxNumber: typed.label,
  currency: z.string(),
  timeZone: z.string(),
  locale: z.string(),
  odometerUnit: z.enum(['km', 'mi']),
  paperSize: z.enum(['A4', 'LETTER']),
  taxInclusive: z.boolean(),
  defaultTaxId: z.string().nullable(),
  staffCover: z.boolean(),
});

export const receiptTextForm = z.object({
  receiptHeader: typed.text.transform(text => text ?? ''),
  receiptFooter: typed.text,
});

/** Amounts are stored in the currency's smallest unit, so another currency reads them differently. */
export function currencyWarning(shop: Shop, currency: string): string | null {
  const after = formatMoney(1250, { ...shop, currency, currencyDigits: currencyDigits(currency) ?? 0 });
  return currency === shop.currency
    ? null
    : `Prices and dues already entered are not converted: ${formatMoney(1250, shop)} becomes ${after}.`;
}

/** `hasTraded` is whether this device holds any receipt, which the server may not have seen yet. */
export function editShop({ shop }: CommandContext, edits: Partial<Shop>, hasTraded = true): Change[] {
  const record = { ...shop, ...edits };
  if (record.currency !== shop.currency) {
    if (shop.currencyLocked || hasTraded) {
      throw new RuleError('The currency cannot change after the first sale.', 'currency');
    }
    record.currencyDigits = currencyDigits(record.currency) ?? shop.currencyDigits;
  }
  return [{ entity: 'Shop', record }];
}
