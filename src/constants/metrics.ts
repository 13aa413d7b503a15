export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

/** Each text size with its line height. */
export const LINE_HEIGHTS = { 12: 16, 14: 20, 16: 22, 18: 24, 20: 26, 24: 30, 28: 34, 40: 48 } as const;

export const radius = { button: 15, input: 16, card: 18, header: 24, round: 999 } as const;

export const shadows = {
  card: '0 6px 16px rgba(218, 28, 18, 0.06)',
  button: '0 4px 10px rgba(218, 28, 18, 0.25)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.22)',
} as const;

/** The margin at a screen's sides. */
export const GUTTER = 16;
/** The smallest thing that a thumb can hit. */
export const TARGET = 44;
/** From this width, Counter and Service Desk use two panes. */
export const WIDE = 768;
/** A single column grows no wider than this. */
export const COLUMN = 720;

/** How much every long list draws ahead. */
export const LIST_WINDOW = { initialNumToRender: 12, maxToRenderPerBatch: 12, windowSize: 5 } as const;
