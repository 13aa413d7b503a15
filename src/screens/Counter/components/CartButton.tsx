import { countOf, sumOf } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { Icon, Tap, Txt } from '../../../components';
import { useAppSelector } from '../../../redux/hooks';
import { styles } from '../styles';
import { Count } from './Count';

export function CartButton() {
  const navigation = useNavigation();
  // 4.5 litres of oil is one thing.
  const count = useAppSelector(state => sumOf(state.cart.lines, ({ qty }) => (Number.isInteger(qty) ? qty : 1)));
  return (
    <Tap
      aria-label={`Cart, ${countOf(count, 'item')}`}
      onPress={() => navigation.navigate('Cart')}
      style={styles.cartButton}
    >
      <Icon name="cart-outline" size={22} tone="brand" />
      <Txt size={12} weight="semibold" tone="brand" maxFontSizeMultiplier={1.3}>
        Cart
      </Txt>
      <Count value={count} />
    </Tap>
  );
}
