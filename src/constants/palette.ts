export const palette = {
  brand: '#DA1C12',
  /** Brand red for text, which needs more contrast than a fill. */
  brandDeep: '#B3150D',
  /** Too light to carry white text: decoration only. */
  brandLight: '#FF6B6B',
  brandTint: '#FFF5F5',
  brandRing: '#FFD9D7',
  accent: '#FF9500',
  ground: '#FAFAFA',
  card: '#FFFFFF',
  well: '#F1F2F4',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  dash: '#9CA3AF',
  ink: '#111111',
  /** Secondary text on a well or a tint, where `muted` falls short of 4.5:1. */
  slate: '#4B5563',
  muted: '#6B7280',
  onBrand: '#FFFFFF',
  lightGlass: 'rgba(255, 255, 255, 0.2)',
  darkGlass: 'rgba(0, 0, 0, 0.22)',
  scrim: 'rgba(17, 17, 17, 0.5)',
} as const;

export const BRAND_GRADIENT = ['#B3150D', '#E02D22'] as const;

/** Dark text on a tint, for pills and notices. */
export const moods = {
  neutral: { text: palette.slate, tint: palette.well },
  info: { text: '#1D4ED8', tint: '#E0ECFF' },
  good: { text: '#166534', tint: '#DFF6E5' },
  warn: { text: '#8A4B00', tint: '#FFF1D9' },
  bad: { text: palette.brandDeep, tint: '#FFE7E5' },
} as const;

export type Mood = keyof typeof moods;

export const CATEGORY_COLOURS = {
  Orange: palette.accent,
  Blue: '#0A84FF',
  Indigo: '#5856D6',
  Green: '#34C759',
  Red: palette.brand,
  Purple: '#AF52DE',
  Teal: '#0FA3A3',
  Grey: palette.dash,
} as const;
