import { StyleSheet, View } from 'react-native';
import { radius, TARGET } from '../../constants/metrics';
import { moods, palette } from '../../constants/palette';
import { layout } from '../../styles/layout';
import { Icon, type IconName } from '../basics/Icon';
import { Tap } from '../basics/Tap';
import { Txt } from '../basics/Txt';

interface HeaderPillProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  /** Stands out from the header, for something that needs a look. */
  alert?: boolean;
  /** Only the icon, where a row is short of room. */
  compact?: boolean;
  'aria-label'?: string;
}

/** A small link on a gradient header. */
export function HeaderPill({ icon, label, alert, compact, ...tap }: HeaderPillProps) {
  const tone = alert ? 'warn' : 'onBrand';
  return (
    <Tap aria-label={compact ? label : undefined} {...tap} style={[styles.target, compact && styles.compact]}>
      <View style={[styles.pill, alert && styles.alert]}>
        <Icon name={icon} size={16} tone={tone} />
        {!compact && (
          <Txt size={12} weight="semibold" tone={tone} numberOfLines={1} style={layout.shrink}>
            {label}
          </Txt>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, flexShrink: 1, justifyContent: 'center' },
  compact: { width: TARGET, flexShrink: 0 },
  pill: {
    paddingHorizontal: 11,
    paddingVertical: 7,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.round,
    backgroundColor: palette.darkGlass,
  },
  alert: { backgroundColor: moods.warn.tint },
});
