import { AsYouType, isSupportedCountry, parseIncompletePhoneNumber } from 'libphonenumber-js/min';

/** The first number in a phone field, as a dialler takes it. People add second numbers, extensions and remarks. */
export function dialString(phone: string): string {
  const [first = ''] = /\+?[ (]*\p{Nd}(?:[\p{Nd}\p{Pd}\s().]|\/(?=[\s\p{Nd}]))*/u.exec(phone.normalize('NFKC')) ?? [];
  // A slash after a whole number starts another; an earlier one follows an area code.
  const [beforeSlash = ''] = first.split('/');
  const number = parseIncompletePhoneNumber(beforeSlash).length > 6 ? beforeSlash : first;
  return parseIncompletePhoneNumber(number.replace(/^((?:\+|00)\d+\s*)\(0\)/, '$1'));
}

/** A number, or the start of one, without its country code or trunk prefix: what all ways of writing it share. */
export function nationalDigits(phone: string, locale: string): string {
  const dialled = dialString(phone).replace(/^00/, '+');
  const reader = new AsYouType(locale.split('-').find(part => isSupportedCountry(part)));
  reader.input(dialled);
  // A shop's locale need not be its country's, and most countries' trunk prefix is a zero.
  return (reader.getNumber()?.nationalNumber ?? dialled).replace(/^[+0]+/, '');
}
