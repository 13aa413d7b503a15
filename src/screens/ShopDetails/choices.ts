import { CURRENCIES, timeZoneNames } from '@baytill/domain';

export const CURRENCY_CHOICES = CURRENCIES.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

export const ZONE_CHOICES = timeZoneNames().map(name => ({
  value: name,
  label: name.replaceAll('_', ' ').replaceAll('/', ' / '),
}));

// Hermes has no Intl.DisplayNames to name these for us.
const REGIONS: Record<string, string> = {
  'es-AR': 'Argentina',
  'en-AU': 'Australia',
  'de-AT': 'Austria',
  'pt-BR': 'Brazil',
  'en-CA': 'Canada (English)',
  'fr-CA': 'Canada (French)',
  'es-CL': 'Chile',
  'es-CO': 'Colombia',
  'cs-CZ': 'Czechia',
  'da-DK': 'Denmark',
  'fr-FR': 'France',
  'de-DE': 'Germany',
  'el-GR': 'Greece',
  'en-IN': 'India',
  'id-ID': 'Indonesia',
  'en-IE': 'Ireland',
  'it-IT': 'Italy',
  'ja-JP': 'Japan',
  'en-KE': 'Kenya',
  'en-MY': 'Malaysia',
  'es-MX': 'Mexico',
  'nl-NL': 'Netherlands',
  'en-NZ': 'New Zealand',
  'en-NG': 'Nigeria',
  'nb-NO': 'Norway',
  'en-PK': 'Pakistan',
  'en-PH': 'Philippines',
  'pl-PL': 'Poland',
  'pt-PT': 'Portugal',
  'ro-RO': 'Romania',
  'en-SG': 'Singapore',
  'en-ZA': 'South Africa',
  'es-ES': 'Spain',
  'sv-SE': 'Sweden',
  'de-CH': 'Switzerland',
  'th-TH': 'Thailand',
  'tr-TR': 'Türkiye',
  'uk-UA': 'Ukraine',
  'en-AE': 'United Arab Emirates',
  'en-GB': 'United Kingdom',
  'en-US': 'United States',
  'vi-VN': 'Vietnam',
};

/** The admin command accepts any locale, so the shop's own is always offered. */
export const localeChoices = (current: string) =>
  Object.entries({ ...REGIONS, [current]: REGIONS[current] ?? current }).map(([value, label]) => ({ value, label }));

export const UNIT_CHOICES = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

export const PAPER_CHOICES = [
  { value: 'A4', label: 'A4' },
  { value: 'LETTER', label: 'Letter' },
];
