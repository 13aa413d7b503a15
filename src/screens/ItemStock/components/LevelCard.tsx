import { formatNumber, freeStock, type Item } from '@baytill/domain';
import { View } from 'react-native';
import { Card, Pill, Txt } from '../../../components';
import { Facts } from '../../../components/list/Facts';
import { STOCK_STATES, useStanding } from '../../../components/stock/useStanding';
import { useMoney, useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

function Figures({ figures }: { figures: Record<string, number> }) {
  const { locale } = useShop();
  const size = Object.values(figures).some(qty => formatNumber(qty, locale).length > 5) ? 16 : 28;
  return (
    <View style={styles.figures}>
      {Object.entries(figures).map(([label, qty]) => (
        <View key={label} accessible style={styles.figure}>
          <Txt size={size} weight="bold" tone={qty < 0 ? 'bad' : 'ink'} figures>
            {formatNumber(qty, locale)}
          </Txt>
          <Txt size={12} weight="medium" tone="slate">
            {label}
          </Txt>
        </View>
      ))}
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
        <Figures
          figures={{ 'In stock': standing.level, Reserved: standing.reserved, 'Free to sell': freeStock(standing) }}
        />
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
