import { addQty, type BillLine, formatMoney, formatNumber, lineNotes, type SaleLine, type Shop } from '@baytill/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { useAppSelector, useShop } from '../../redux/hooks';
import { selectCartWarning } from '../../redux/selectors/stock';
import { layout } from '../../styles/layout';
import { IconButton, Money, Tap, Txt } from '..';
import { useCart } from './useCart';

interface CartLineProps {
  line: BillLine;
  terms: string;
  amount: number;
  /** Puts the amount above the stepper, where there is no room beside it. */
  narrow: boolean;
  onEdit(line: BillLine): void;
}

/** As this customer pays for it. Plain values, so that only a line that changed is drawn again. */
export function asPriced(priced: SaleLine, shop: Shop) {
  const { qty, unit, unitPrice, lineTotal } = priced;
  const notes = lineNotes(priced, shop);
  const each = `${formatMoney(unitPrice, shop)} ${unit ? `per ${unit}` : 'each'}`;
  return { terms: (qty === 1 && notes.length > 0 ? notes : [each, ...notes]).join(' · '), amount: lineTotal };
}

export const CartLine = memo(({ line, terms, amount, narrow, onEdit }: CartLineProps) => {
  const shop = useShop();
  const cart = useCart();
  const warning = useAppSelector(state => selectCartWarning(state, line.itemId));
  const { name, qty } = line;
  const step = (by: number) => cart.replace({ ...line, qty: addQty(qty, by) });
  return (
    <View style={[layout.row, styles.line]}>
      <Tap onPress={() => onEdit(line)} aria-label={`Edit ${name}`} style={styles.words}>
        <Txt weight="semibold" numberOfLines={3}>
          {name}
        </Txt>
        <Txt size={14} tone="muted" numberOfLines={3}>
          {terms}
        </Txt>
        {warning ? (
          <Txt size={12} weight="medium" tone="warn">
            {warning}
          </Txt>
        ) : null}
      </Tap>
      <View style={narrow ? styles.stacked : layout.row}>
        <View style={styles.stepper}>
          {qty > 1 ? (
            <IconButton filled icon="remove" tone="ink" label={`One less ${name}`} onPress={() => step(-1)} />
          ) : (
            <IconButton filled icon="trash-outline" label={`Remove ${name}`} onPress={() => cart.remove(line)} />
          )}
          <Txt weight="bold" align="center" figures style={styles.qty}>
            {formatNumber(qty, shop.locale)}
          </Txt>
          <IconButton filled icon="add" tone="ink" label={`One more ${name}`} onPress={() => step(1)} />
        </View>
        <Money amount={amount} style={styles.amount} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingVertical: 8, borderBottomWidth: 1, borderColor: palette.border },
  words: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 2 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  qty: { minWidth: 34, paddingHorizontal: 4 },
  amount: { minWidth: 64 },
});
