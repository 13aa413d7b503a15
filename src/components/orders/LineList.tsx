import { type Bill, type BillLine, lineDetail, priceBill, warrantyTerm } from '@baytill/domain';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useShop } from '../../redux/hooks';
import { layout } from '../../styles/layout';
import { Card, Money, Row } from '..';
import { LINE_ICONS } from '../lines';

interface LineListProps {
  lines: readonly (BillLine & { lineTotal: number })[];
  /** These amounts are no part of the total. */
  unbilled?: boolean;
  /** Without it the lines are read-only. */
  onPress?(lineId: string): unknown;
}

type LineProps = Pick<BillLine, 'id' | 'type' | 'name'> &
  Omit<LineListProps, 'lines'> & { detail: string; amount: number };

// It takes plain values, as pricing makes every line anew.
const Line = memo(({ id, type, name, detail, amount, unbilled, onPress }: LineProps) => (
  <Row
    icon={LINE_ICONS[type]}
    title={name}
    detail={detail}
    aside={<Money style={layout.atEnd} amount={amount} {...(unbilled && { tone: 'muted', weight: 'medium' })} />}
    trailing={null}
    onPress={onPress && (() => onPress(id))}
  />
));

/** Lines whose amounts are settled already, such as an invoice's. */
export function LineList({ lines, unbilled, onPress }: LineListProps) {
  const shop = useShop();
  return (
    <Card style={styles.card}>
      {lines.map(line => (
        <Line
          key={line.id}
          id={line.id}
          type={line.type}
          name={line.name}
          detail={lineDetail(line, shop) + (line.warranty ? `\nWarranty for ${warrantyTerm(line.warranty, shop)}` : '')}
          amount={line.lineTotal}
          unbilled={unbilled}
          onPress={onPress}
        />
      ))}
    </Card>
  );
}

/** Lines at what they would come to for this customer. */
export function QuotedLines({ lines, customer, ...list }: Omit<LineListProps, 'lines'> & Omit<Bill, 'discount'>) {
  const shop = useShop();
  const priced = useMemo(() => priceBill(shop, { lines, customer }), [shop, lines, customer]);
  return <LineList {...list} lines={priced.lines} />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6, gap: 0 },
});
