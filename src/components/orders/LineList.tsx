import { type Bill, type BillLine, lineDetail, priceBill, warrantyTerm } from '@baytill/domain';
import { useMemo } from 'react';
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

/** Lines whose amounts are settled already, such as an invoice's. */
export function LineList({ lines, unbilled, onPress }: LineListProps) {
  const shop = useShop();
  return (
    <Card style={styles.card}>
      {lines.map(line => (
        <Row
          key={line.id}
          icon={LINE_ICONS[line.type]}
          title={line.name}
          detail={lineDetail(line, shop) + (line.warranty ? `\nWarranty for ${warrantyTerm(line.warranty, shop)}` : '')}
          aside={
            <Money
              style={layout.atEnd}
              amount={line.lineTotal}
              {...(unbilled && { tone: 'muted', weight: 'medium' })}
            />
          }
          trailing={null}
          onPress={onPress && (() => onPress(line.id))}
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
