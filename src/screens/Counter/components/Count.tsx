import { formatNumber } from '@baytill/domain';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Txt } from '../../../components';
import { useShop } from '../../../redux/hooks';
import { styles } from '../styles';

/** How many are in the cart. Nothing shows for none. */
export function Count({ value, style }: { value: number; style?: StyleProp<ViewStyle> }) {
  const { locale } = useShop();
  return (
    value > 0 && (
      <View style={[styles.count, style]}>
        <Txt size={12} weight="bold" tone="onBrand" align="center">
          {formatNumber(value, locale)}
        </Txt>
      </View>
    )
  );
}
