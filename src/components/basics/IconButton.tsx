import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, TARGET } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { type Tone, Txt } from './Txt';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  filled,
  disabled,
}: IconButtonProps & { tone?: Tone; filled?: boolean; disabled?: boolean }) {
  return (
    <Tap
      onPress={onPress}
      disabled={disabled}
      aria-label={label}
      style={[styles.round, filled && (tone === 'onBrand' ? styles.glass : styles.well), disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Tap>
  );
}

/** An icon on a tinted disc, to lead a row. */
export const IconDisc = memo(({ icon }: { icon: IconName }) => (
  <View style={[styles.round, styles.disc]}>
    <Icon name={icon} tone="brand" />
  </View>
));

/** A round icon with its label below, for a row of main actions. */
export function Shortcut({ icon, label, onPress }: IconButtonProps) {
  return (
    <Tap onPress={onPress} style={styles.shortcut}>
      <View style={[styles.round, styles.disc, styles.ring]}>
        <Icon name={icon} size={26} tone="brand" />
      </View>
      <Txt size={12} weight="semibold" align="center">
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  round: { width: TARGET, height: TARGET, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  glass: { backgroundColor: palette.lightGlass },
  well: { backgroundColor: palette.well },
  disabled: { opacity: 0.25 },
  disc: { width: 38, height: 38, backgroundColor: palette.brandTint },
  ring: { width: 56, height: 56, borderWidth: 2, borderColor: palette.brandRing },
  shortcut: { flex: 1, alignItems: 'center', gap: 6 },
});
