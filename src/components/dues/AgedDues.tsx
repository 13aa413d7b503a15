import { AGE_NAMES, countOf, type DuesList } from '@baytill/domain';
import { View } from 'react-native';
import { BillRow, Card, Divider, Money, Txt } from '..';
import { palette } from '../../constants/palette';
import { ShareRow } from '../reports/ShareRow';

const AGE_COLOURS = [palette.dash, palette.accent, palette.brandLight, palette.brandDeep];

/** All that customers owe, by age. */
export function AgedDues({ list: { rows, owed, ages, credit, depositsHeld } }: { list: DuesList }) {
  const debtors = rows.filter(({ dues }) => dues > 0).length;
  return (
    <Card>
      <View accessible>
        <Txt size={14} tone="muted">
          {debtors === 0 ? 'Nobody owes anything' : `Owed by ${countOf(debtors, 'customer')}`}
        </Txt>
        <Money size={28} align="left" amount={owed} />
      </View>
      {owed > 0 &&
        AGE_NAMES.map((name, age) => (
          <ShareRow key={name} label={name} amount={ages[age]!} whole={owed} colour={AGE_COLOURS[age]} />
        ))}
      {credit + depositsHeld > 0 && <Divider />}
      {credit > 0 && <BillRow label="Customers' credit" amount={credit} />}
      {depositsHeld > 0 && <BillRow label="Deposits held" amount={depositsHeld} />}
    </Card>
  );
}
