import { StyleSheet, View } from 'react-native';
import { TARGET } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { layout } from '../../styles/layout';
import { Icon } from '../basics/Icon';
import { Tap } from '../basics/Tap';
import { Txt } from '../basics/Txt';

const SPOKEN: Record<string, string> = { delete: 'Delete', '.': 'Decimal point', ',': 'Decimal comma' };

interface KeypadProps {
  /** The key to the left of 0, if there is one. */
  corner?: string;
  disabled?: boolean;
  /** A digit, the corner key, or `delete`. */
  onKey(key: string): void;
}

/** Its keys grow to fill the height that it is given. */
export function Keypad({ corner = '', disabled, onKey }: KeypadProps) {
  return (
    <View style={[styles.keypad, disabled && styles.disabled]}>
      {[[...'123'], [...'456'], [...'789'], [corner, '0', 'delete']].map((keys, row) => (
        <View key={row} style={styles.row}>
          {keys.map(key =>
            key === '' ? (
              <View key={key} style={layout.fill} />
            ) : (
              <Tap key={key} aria-label={SPOKEN[key]} disabled={disabled} onPress={() => onKey(key)} style={styles.key}>
                {key === 'delete' ? (
                  <Icon name="backspace-outline" size={24} tone="ink" />
                ) : (
                  <Txt size={20} weight="semibold">
                    {key}
                  </Txt>
                )}
              </Tap>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, gap: 6 },
  disabled: { opacity: 0.4 },
  row: { flexGrow: 1, minHeight: TARGET, flexDirection: 'row', gap: 8 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: palette.well,
  },
});
