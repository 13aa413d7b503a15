import type { DisplaySale } from '@baytill/domain';
import { useWindowDimensions, View } from 'react-native';
import { Icon, IconButton, Txt, useHeaderInsets, useIsWide } from '../../../components';
import { BRAND_GRADIENT } from '../../../constants/palette';
import { useDevices } from '../../../devices/useDevices';
import { styles } from '../styles';
import { Sums } from './Sums';

export function Welcome({ shopName, onUnpair }: { shopName: string; onUnpair(): unknown }) {
  const { Gradient } = useDevices();
  return (
    <Gradient colours={BRAND_GRADIENT} style={styles.centre}>
      <Txt size={24} tone="onBrand">
        Welcome to
      </Txt>
      <Txt role="heading" size={40} weight="bold" tone="onBrand" align="center" style={useIsWide() && styles.huge}>
        {shopName}
      </Txt>
      <View style={[styles.corner, useHeaderInsets()]}>
        <IconButton icon="unlink-outline" label="Unpair this display" tone="onBrand" onPress={onUnpair} />
      </View>
    </Gradient>
  );
}

const ROOM_FOR_TICK = 560;

export function Thanks({ sale }: { sale: DisplaySale }) {
  const { Gradient } = useDevices();
  return (
    <Gradient colours={BRAND_GRADIENT} style={styles.centre}>
      {useWindowDimensions().height >= ROOM_FOR_TICK && (
        <View style={styles.disc}>
          <Icon name="checkmark" size={56} tone="good" />
        </View>
      )}
      <Txt role="heading" size={40} weight="bold" tone="onBrand">
        Thank you
      </Txt>
      <Sums sale={sale} style={styles.sumsCard} />
    </Gradient>
  );
}
