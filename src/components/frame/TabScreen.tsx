import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/metrics';
import { BRAND_GRADIENT } from '../../constants/palette';
import { useDevices } from '../../devices/useDevices';
import { useShop } from '../../redux/hooks';
import { layout } from '../../styles/layout';
import { Txt } from '../basics/Txt';
import { Body, type BodyProps } from './Body';
import { Frame, useHeaderInsets } from './Frame';
import { SyncBadge } from './SyncBadge';
import { useIsWide } from './useIsWide';

interface TabScreenProps extends BodyProps {
  title: string;
  /** The shop's name unless given. */
  caption?: string;
  /** Beside the sync badge. */
  actions?: ReactNode;
  /** In the header, under the title: a search box, or header pills. */
  below?: ReactNode;
}

/** One of Home's screens, under the gradient header. */
export function TabScreen({ title, caption, actions, below, ...body }: TabScreenProps) {
  const { Gradient } = useDevices();
  const shop = useShop();
  const header = (
    <Gradient colours={BRAND_GRADIENT} style={[styles.header, useHeaderInsets()]}>
      <View style={styles.content}>
        <View style={layout.row}>
          <View style={[styles.titles, useIsWide() && styles.oneLine]}>
            <Txt size={14} tone="onBrand" numberOfLines={1} style={layout.shrink}>
              {caption ?? shop.name}
            </Txt>
            <Txt role="heading" size={24} weight="bold" tone="onBrand" numberOfLines={1}>
              {title}
            </Txt>
          </View>
          {actions}
          <SyncBadge />
        </View>
        {below}
      </View>
    </Gradient>
  );
  return (
    <Frame header={header}>
      <Body {...body} />
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomLeftRadius: radius.header, borderBottomRightRadius: radius.header },
  content: { paddingHorizontal: 18, paddingTop: 14, paddingBottom: 16, gap: 12 },
  titles: { flex: 1, minWidth: 156 },
  oneLine: { flexDirection: 'row-reverse', justifyContent: 'flex-end', alignItems: 'center', gap: 12 },
});
