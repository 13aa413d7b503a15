import type { Customer } from '../records';
import { createSearch, foldText } from '../search';
import { dialString, nationalDigits } from './phones';

const byNameOrPhone = createSearch<Customer>(({ name, phone }) => [name, phone]);

const LIKE_A_PHONE = /^[+\p{Nd}\p{Pd}\s()./]+$/u;
/** Fewer digits than this would match half the shop. */
const TELLING_DIGITS = 4;

/** By name or phone. A number is found whether it was stored or typed in its national or international form. */
export function findCustomers(customers: readonly Customer[], query: string, locale: string): readonly Customer[] {
  const asTyped = byNameOrPhone(customers, query);
  const digits = LIKE_A_PHONE.test(query) ? nationalDigits(query, locale) : '';
  const hasOtherForm = digits.length >= TELLING_DIGITS && digits !== foldText(query);
  return hasOtherForm ? [...new Set([...asTyped, ...byNameOrPhone(customers, digits)])] : asTyped;
}

/** Families and firms share numbers, so this warns and never blocks. */
export function sharedPhoneWarning(
  customers: readonly Customer[],
  { id, phone }: { id?: string; phone: string },
  locale: string,
): string | null {
  const digits = nationalDigits(phone, locale);
  const other =
    digits.length >= TELLING_DIGITS &&
    byNameOrPhone(customers, digits).find(
      customer =>
        customer.id !== id &&
        dialString(customer.phone ?? '').endsWith(digits) &&
        nationalDigits(customer.phone ?? '', locale) === digits,
    );
  return other ? `${other.name} has this number too.` : null;
}
