import { formatNumber, freeStock, type Item } from '@baytill/domain';
import { View } from 'react-native';
import { Card, Pill, Txt } from '../../../components';
import { Facts } from '../../../components/list/Facts';
import { STOCK_STATES, useStanding } from '../../../components/stock/useStanding';
import { useMoney, useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

function Figure({ label, qty }: { label: string; qty: number }) {
  const text = formatNumber(qty, useShop().locale);
  return (
    <View accessible style={styles.figure}>
      <Txt size={text.length > 5 ? 16 : 28} weight="bold" tone={qty < 0 ? 'bad' : 'ink'} figures>
        {text}
      </Txt>
      <Txt size={12} weight="medium" tone="slate">
        {label}
      </Txt>
    </View>
  );
}

export function LevelCard({ item }: { item: Item }) {
  const money = useMoney();
  const standing = useStanding(item);
  return (
    <Card style={layout.stack}>
      <View style={layout.spread}>
        <Txt size={18} weight="bold" style={layout.fill}>
          {item.name}
        </Txt>
        {standing && !item.deleted ? (
          <Pill {...STOCK_STATES[standing.state]} />
        ) : (
          <Pill label={item.deleted ? 'Deleted' : 'Not tracked'} />
        )}
      </View>
      {standing && (
        <View style={styles.figures}>
          <Figure label="In stock" qty={standing.level} />
          <Figure label="Reserved" qty={standing.reserved} />
          <Figure label="Free to sell" qty={freeStock(standing)} />
        </View>
      )}
      <Facts
        facts={{
          Unit: item.unit,
          SKU: item.sku,
          Barcode: item.barcode,
          'Low at': item.lowStock != null && standing?.show(item.lowStock),
          Price: item.price !== null && money(item.price),
          Cost: item.cost != null && money(item.cost),
        }}
      />
    </Card>
  );
}
