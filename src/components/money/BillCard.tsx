import { billSums, type PricedBill } from '@baytill/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { useShop } from '../../redux/hooks';
import { layout } from '../../styles/layout';
import { type Tone, Txt, type TxtProps } from '../basics/Txt';
import { Money } from './Money';

/** The dashed card that sums of money stand in. */
export const BillCard = ({ children }: { children: ReactNode }) => <View style={styles.card}>{children}</View>;

export function BillRow({
  label,
  amount,
  strong,
  tone,
}: {
  label: string;
  amount: number;
  strong?: boolean;
  tone?: Tone;
}) {
  const text: TxtProps = strong
    ? { size: 20, weight: 'bold', tone }
    : { size: 14, weight: 'regular', tone: tone ?? 'slate' };
  return (
    <View accessible style={layout.spread}>
      <Txt {...text} style={layout.fill}>
        {label}
      </Txt>
      <Money {...text} amount={amount} />
    </View>
  );
}

/** A bill's discount, subtotal and tax by rate. */
export const BillSums = ({ bill }: { bill: PricedBill }) =>
  billSums(bill, useShop().locale).map(({ label, amount }, index) => (
    <BillRow key={index} label={label} amount={amount} />
  ));

/** Its children follow the total. */
export const TotalsCard = ({ bill, children }: { bill: PricedBill; children?: ReactNode }) => (
  <BillCard>
    <BillSums bill={bill} />
    <BillRow label="Total" amount={bill.total} strong />
    {children}
  </BillCard>
);

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    gap: 3,
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.dash,
    backgroundColor: palette.card,
  },
});
