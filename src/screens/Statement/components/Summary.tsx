import { countOf, type Statement } from '@baytill/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BillCard, BillRow, Money, Plate, SectionTitle, Txt } from '../../../components';
import { FirstFew } from '../../../components/list/FirstFew';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

const vehicleRow = ({ plate, invoices, amount }: Statement['vehicles'][number]) => (
  <View accessible style={styles.row}>
    <View style={layout.row}>
      <View style={[layout.wrap, layout.fill]}>
        {plate ? <Plate plate={plate} size={14} /> : <Txt weight="semibold">Counter sales</Txt>}
        <Txt size={14} tone="muted">
          {countOf(invoices, 'invoice')}
        </Txt>
      </View>
      <Money amount={amount} />
    </View>
  </View>
);

/** Its children follow the balances. */
export function Summary({ statement, children }: { statement: Statement; children: ReactNode }) {
  const { opening, sums, closing, depositsHeld, vehicles } = statement;
  return (
    <>
      <BillCard>
        <BillRow label="Opening balance" amount={opening} />
        {sums.map(sum => (
          <BillRow key={sum.label} {...sum} />
        ))}
        <BillRow label="Closing balance" amount={closing} tone={closing > 0 ? 'brand' : 'ink'} strong />
        {depositsHeld !== 0 && <BillRow label="Deposit held" amount={depositsHeld} />}
      </BillCard>
      {children}
      {vehicles.length > 1 && (
        <>
          <SectionTitle title="By vehicle" />
          <FirstFew entries={vehicles} renderRow={vehicleRow} />
        </>
      )}
    </>
  );
}
