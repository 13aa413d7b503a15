import { StyleSheet, Text, type TextProps } from 'react-native';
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

export function Txt({ size = 16, weight = 'regular', tone = 'ink', align, figures, style, ...text }: TxtProps) {
  const look = {
    fontSize: size,
    lineHeight: LINE_HEIGHTS[size],
    fontFamily: fonts[weight],
    color: TONES[tone],
    textAlign: align,
  };
  return (
    <Text maxFontSizeMultiplier={size >= 20 ? 1.3 : 1.8} {...text} style={[look, figures && styles.figures, style]} />
  );
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
});
