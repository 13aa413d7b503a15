import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }) {
  const percent = total > 0 ? Math.round((100 * done) / total) : 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: palette.brandRing },
  bar: { height: 8, borderRadius: radius.round, backgroundColor: palette.brand },
});
