import { memo } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { fonts, LINE_HEIGHTS } from '../../constants/metrics';
import { moods, palette } from '../../constants/palette';

export const TONES = {
  ink: palette.ink,
  slate: palette.slate,
  muted: palette.muted,
  brand: palette.brandDeep,
  onBrand: palette.onBrand,
  neutral: moods.neutral.text,
  info: moods.info.text,
  good: moods.good.text,
  warn: moods.warn.text,
  bad: moods.bad.text,
};

export type Tone = keyof typeof TONES;

export interface TxtProps extends TextProps {
  size?: keyof typeof LINE_HEIGHTS;
  weight?: keyof typeof fonts;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Digits of one width, so that amounts line up. */
  figures?: boolean;
}

export const Txt = memo(({ size = 16, weight = 'regular', tone = 'ink', align, figures, style, ...text }: TxtProps) => (
  <Text
    maxFontSizeMultiplier={size >= 20 ? 1.3 : 1.8}
    {...text}
    style={[sizes[size], weights[weight], tones[tone], align && styles[align], figures && styles.figures, style]}
  />
));

const stylesFor = <Value,>(values: Record<string, Value>, styleOf: (value: Value, key: string) => TextStyle) =>
  StyleSheet.create(Object.fromEntries(Object.entries(values).map(([key, value]) => [key, styleOf(value, key)])));

const sizes = stylesFor(LINE_HEIGHTS, (lineHeight, size) => ({ fontSize: Number(size), lineHeight }));
const weights = stylesFor(fonts, fontFamily => ({ fontFamily }));
const tones = stylesFor(TONES, color => ({ color }));

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  figures: { fontVariant: ['tabular-nums'] },
});
