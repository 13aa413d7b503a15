import { dotted, type Item } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Pill, Row, Txt } from '../../../components';
import { STOCK_STATES, useStanding } from '../../../components/stock/useStanding';
import { styles } from '../styles';

export const StockRow = memo(({ item }: { item: Item }) => {
  const navigation = useNavigation();
  const standing = useStanding(item);
  if (!standing) {
    return null;
  }
  const { level, reserved, state, show } = standing;
  return (
    <Row
      title={item.name}
      detail={dotted(item.sku, reserved > 0 && `${show(reserved)} reserved`)}
      trailing={
        <View style={styles.level}>
          <Txt weight="bold" figures>
            {show(level)}
          </Txt>
          {state !== 'fine' && <Pill {...STOCK_STATES[state]} />}
        </View>
      }
      onPress={() => navigation.navigate('ItemStock', { itemId: item.id })}
    />
  );
});
