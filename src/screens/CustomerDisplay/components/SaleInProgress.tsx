import type { DisplaySale } from '@baytill/domain';
import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Body, Frame, Txt, useHeaderInsets, useIsWide } from '../../../components';
import { BRAND_GRADIENT } from '../../../constants/palette';
import { useDevices } from '../../../devices/useDevices';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';
import { Sums } from './Sums';

export function SaleInProgress({ shopName, sale }: { shopName: string; sale: DisplaySale }) {
  const { Gradient } = useDevices();
  const wide = useIsWide();
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  const scroller = useRef<ScrollView>(null);
  const size = wide ? 28 : 20;
  const header = (
    <Gradient colours={BRAND_GRADIENT} style={useHeaderInsets()}>
      <Txt role="heading" size={size} weight="bold" tone="onBrand" numberOfLines={1} style={styles.bar}>
        {shopName}
      </Txt>
    </Gradient>
  );
  return (
    <Frame header={header}>
      <Body scroll={false}>
        <View style={[layout.fill, landscape && styles.sideBySide]}>
          <ScrollView
            ref={scroller}
            tabIndex={0}
            onContentSizeChange={() => scroller.current?.scrollToEnd()}
            style={layout.fill}
            contentContainerStyle={styles.lines}
          >
            {sale.lines.map(({ label, detail, amount }, index) => (
              <View key={index} accessible style={[layout.spread, styles.line]}>
                <View style={layout.fill}>
                  <Txt size={size} weight="semibold" numberOfLines={2}>
                    {label}
                  </Txt>
                  <Txt size={wide ? 20 : 16} tone="slate" numberOfLines={3}>
                    {detail}
                  </Txt>
                </View>
                <Txt size={size} weight="bold" figures>
                  {amount}
                </Txt>
              </View>
            ))}
          </ScrollView>
          <Sums sale={sale} style={landscape ? styles.sumsBeside : styles.sumsBelow} />
        </View>
      </Body>
    </Frame>
  );
}
