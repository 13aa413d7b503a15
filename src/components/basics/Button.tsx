import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { radius, shadows, TARGET } from '../../constants/metrics';
import { BRAND_GRADIENT, palette } from '../../constants/palette';
import { useDevices } from '../../devices/useDevices';
import { useIsCovered } from '../dialog/Overlays';
import { Icon, type IconName } from './Icon';
import { SpringTap, Tap } from './Tap';
import { type Tone, Txt } from './Txt';
import { isResting, useRest } from './useRest';

const TONE_OF = { primary: 'onBrand', secondary: 'ink', danger: 'brand', link: 'brand' } as const satisfies Record<
  string,
  Tone
>;

interface ButtonProps {
  label: string;
  onPress(): unknown;
  kind?: keyof typeof TONE_OF;
  icon?: IconName;
  disabled?: boolean;
  /** For a label that only makes sense beside its heading, such as "+ Add". */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** Under a dialog, a button is only waiting for the answer to its question. */
const Working = ({ colour, otherwise }: { colour: string; otherwise: ReactNode }) =>
  useIsCovered() ? otherwise : <ActivityIndicator aria-label="Working" color={colour} />;

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled = false,
  style,
  'aria-label': name = label,
}: ButtonProps) {
  const { Gradient } = useDevices();
  const { press, locked, slow } = useRest(onPress);
  const tone = disabled ? 'slate' : TONE_OF[kind];
  const look = disabled && kind !== 'link' ? styles.disabled : styles[kind];
  const mark = icon && <Icon name={icon} tone={tone} />;
  const Touch = kind === 'link' ? Tap : SpringTap;
  return (
    <Touch
      onPress={() => isResting() || press()}
      disabled={disabled || locked}
      aria-label={name}
      style={[styles.button, look, style]}
    >
      {look === styles.primary && <Gradient colours={BRAND_GRADIENT} style={styles.gradient} />}
      {slow ? <Working colour={kind === 'primary' ? palette.onBrand : palette.brand} otherwise={mark} /> : mark}
      <Txt
        size={kind === 'link' ? 14 : 16}
        weight="semibold"
        tone={tone}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Txt>
    </Touch>
  );
}

const outlined = { backgroundColor: palette.card, borderWidth: 1.5 };

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 12,
    paddingVertical: 3,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  gradient: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderRadius: radius.button },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.brand, boxShadow: shadows.button },
  secondary: { ...outlined, borderColor: palette.borderStrong },
  danger: { ...outlined, borderColor: palette.brandRing },
  link: { minHeight: TARGET, minWidth: TARGET, paddingHorizontal: 0, gap: 4 },
  disabled: { backgroundColor: palette.border },
});
