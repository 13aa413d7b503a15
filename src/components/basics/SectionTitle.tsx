import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/palette';
import { useDevices } from '../../devices/useDevices';
import { layout } from '../../styles/layout';
import { Txt } from './Txt';

const BAR = [palette.brand, palette.brandLight] as const;

/** Its children stand at the right: a count, or a link button. */
export function SectionTitle({ title, children }: { title: string; children?: ReactNode }) {
  const { Gradient } = useDevices();
  return (
    <View style={styles.row}>
      <Gradient colours={BAR} style={styles.bar} />
      <Txt role="heading" size={18} weight="bold" style={layout.fill}>
        {title}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: 10 },
  bar: { width: 4, height: 24, borderRadius: 2 },
});
