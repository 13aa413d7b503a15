import { formatNumber } from '@baytill/domain';
import { View } from 'react-native';
import { Txt } from '../../../components';
import { useShop } from '../../../redux/hooks';
import { styles } from '../styles';

/** How many are in the cart, on its parent's corner. Nothing shows for none. */
export function Count({ value }: { value: number }) {
  const { locale } = useShop();
  return (
    value > 0 && (
      <View style={styles.count}>
        <Txt size={12} weight="bold" tone="onBrand" align="center">
          {formatNumber(value, locale)}
        </Txt>
      </View>
    )
  );
}
