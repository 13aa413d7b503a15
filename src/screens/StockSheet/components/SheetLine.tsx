import { addQty, type StockEntry, typedStock } from '@baytill/domain';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { IconButton, TextField, Txt } from '../../../components';
import { useStanding } from '../../../components/stock/useStanding';
import { useRecord, useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import type { StockSheet } from '../hooks/useStockSheet';
import { styles } from '../styles';

interface SheetLineProps extends Pick<StockSheet, 'form' | 'touch' | 'remove'> {
  kind: StockEntry['kind'];
  itemId: string;
}

type Standing = NonNullable<ReturnType<typeof useStanding>>;

function outcome(kind: StockEntry['kind'], { level, show }: Standing, qty: number | undefined): string {
  if (kind === 'received') {
    return `${show(level)} now${qty ? `, ${show(addQty(level, qty))} after` : ''}`;
  }
  const over = addQty(qty ?? level, -level);
  return `${show(level)} expected${over ? `, ${show(Math.abs(over))} ${over > 0 ? 'over' : 'short'}` : ''}`;
}

export const SheetLine = memo(({ form, kind, itemId, touch, remove }: SheetLineProps) => {
  const { locale } = useShop();
  const item = useRecord('Item', itemId)!;
  const standing = useStanding(item);
  const name = `lines.${itemId}.qty` as const;
  const typed = useWatch({ control: form.control, name });
  return (
    <View role="group" aria-label={item.name} style={styles.line}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Txt weight="semibold" numberOfLines={3}>
            {item.name}
          </Txt>
          <Txt size={14} tone="muted">
            {standing && outcome(kind, standing, typedStock(locale).safeParse(typed).data)}
          </Txt>
        </View>
        <TextField
          form={form}
          name={name}
          label={kind === 'count' ? 'Counted' : 'Received'}
          kind="decimal"
          autoFocus={!typed}
          enterKeyHint="done"
          onChangeText={() => touch(itemId)}
          onSubmitEditing={() => form.trigger(name)}
          style={styles.quantity}
        />
        <View style={styles.remove}>
          <IconButton icon="close-circle" tone="muted" label={`Remove ${item.name}`} onPress={() => remove(itemId)} />
        </View>
      </View>
      {kind === 'count' && standing && standing.reserved > 0 && (
        <Txt size={14} weight="medium" tone="warn">
          Include the {standing.show(standing.reserved)} fitted to open orders or set aside for them.
        </Txt>
      )}
    </View>
  );
});
