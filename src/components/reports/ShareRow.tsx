import { StyleSheet, View } from 'react-native';
import { Money, Txt } from '..';
import { palette } from '../../constants/palette';
import { layout } from '../../styles/layout';

interface ShareRowProps {
  label: string;
  detail?: string;
  amount: number;
  /** The amount that fills the bar. */
  whole: number;
  colour?: string;
}

/** An amount with a bar that shows its part of a whole. */
export function ShareRow({ label, detail, amount, whole, colour = palette.brand }: ShareRowProps) {
  const part = whole > 0 ? Math.min(1, Math.max(0, amount / whole)) : 0;
  return (
    <View accessible style={styles.row}>
      <View style={layout.row}>
        <Txt size={14} weight="medium" numberOfLines={2} style={layout.fill}>
          {label}
        </Txt>
        {detail ? (
          <Txt size={12} tone="muted" figures>
            {detail}
          </Txt>
        ) : null}
        <Money size={14} amount={amount} style={styles.amount} />
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${100 * part}%`, backgroundColor: colour }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: 2 },
  amount: { minWidth: 84 },
  track: { borderRadius: 3, backgroundColor: palette.well },
  bar: { height: 6, borderRadius: 3 },
});
