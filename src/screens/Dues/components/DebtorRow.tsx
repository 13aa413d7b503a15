import { AGE_NAMES, type DuesRow } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Money, Pill, Tap, Txt } from '../../../components';
import type { Mood } from '../../../constants/palette';
import { useMoney, useRecord } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

const AGE_MOODS: Mood[] = ['neutral', 'warn', 'bad', 'bad'];

export const DebtorRow = memo(({ row: { id, dues, ages } }: { row: DuesRow }) => {
  const navigation = useNavigation();
  const money = useMoney();
  const customer = useRecord('Customer', id);
  return (
    <Tap onPress={() => navigation.navigate('CustomerDetail', { customerId: id })} style={styles.debtor}>
      <View style={layout.spread}>
        <Txt weight="semibold" numberOfLines={2} style={layout.fill}>
          {customer?.name ?? 'A customer not synced yet'}
        </Txt>
        <Money amount={dues} tone={dues < 0 ? 'good' : 'ink'} />
      </View>
      <View style={layout.wrap}>
        {dues < 0 && <Pill mood="good" label="In credit" />}
        {AGE_NAMES.map((name, age) => {
          const owed = ages[age]!;
          return (
            owed > 0 && (
              <Pill key={name} mood={AGE_MOODS[age]} label={owed === dues ? name : `${name} · ${money(owed)}`} />
            )
          );
        })}
      </View>
    </Tap>
  );
});
