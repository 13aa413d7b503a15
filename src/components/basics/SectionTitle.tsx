import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/palette';
import { useDevices } from '../../devices/useDevices';
import { layout } from '../../styles/layout';
import { Txt } from './Txt';

const BAR = [palette.brand, palette.brandLight] as const;

interface SectionTitleProps {
  title: string;
  count?: number | string;
  /** At the right, such as a link button. */
  children?: ReactNode;
}

export const SectionTitle = memo(({ title, count, children }: SectionTitleProps) => {
  const { Gradient } = useDevices();
  return (
    <View style={styles.row}>
      <Gradient colours={BAR} style={styles.bar} />
      <Txt role="heading" size={18} weight="bold" style={layout.fill}>
        {title}
      </Txt>
      {count !== undefined && (
        <Txt size={14} tone="muted">
          {count}
        </Txt>
      )}
      {children ? <View style={[styles.row, styles.links]}>{children}</View> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: 10 },
  // A link is taller than a title, and must not push the section down.
  links: { marginVertical: -6 },
  bar: { width: 4, height: 24, borderRadius: 2 },
});
