import { StatusBar, StyleSheet, View } from 'react-native';
import { palette } from '../../constants/palette';
import { useAppSelector } from '../../redux/hooks/useStore';
import { BrandMark } from '../basics/BrandMark';
import { Txt } from '../basics/Txt';
import { ProgressBar } from './ProgressBar';

/** Covers the start, or the sign-in, that finds a shop with an older version's indexes. */
export function Updating() {
  const done = useAppSelector(state => state.sync.rebuilt);
  return done === undefined ? null : (
    <View role="dialog" aria-modal aria-label="Updating" style={[StyleSheet.absoluteFill, styles.cover]}>
      <StatusBar barStyle="dark-content" />
      <BrandMark size={72} />
      <Txt role="heading" size={20} weight="bold" align="center">
        Updating your records
      </Txt>
      <Txt tone="slate" align="center" style={styles.narrow}>
        Keep Baytill open. This happens once, and takes a few minutes for a shop with years of history.
      </Txt>
      <View style={styles.narrow}>
        <ProgressBar label="Updating your records" done={done} total={1} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { padding: 24, gap: 16, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.ground },
  narrow: { width: '100%', maxWidth: 340 },
});
