import { sumOf } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../constants/metrics';
import { useAppSelector, useMoney, useRecord } from '../../redux/hooks';
import { selectPartPayments, selectPaymentRefusal } from '../../redux/selectors/checkout';
import type { PartPayment } from '../../redux/slices/tendersSlice';
import { layout } from '../../styles/layout';
import { Button, Notice } from '..';

function Reminder({ payable, customerId, tenders }: PartPayment) {
  const navigation = useNavigation();
  const taken = useMoney()(sumOf(tenders, ({ amount }) => amount));
  const customer = useRecord('Customer', customerId);
  const allowed = useAppSelector(state => !selectPaymentRefusal(state, payable));
  return (
    <View style={[layout.column, styles.reminder]}>
      <Notice icon="wallet-outline" message={`${taken} taken${customer ? ` from ${customer.name}` : ''}, not finished`}>
        {allowed && <Button kind="link" label="Resume" onPress={() => navigation.navigate('Payment', payable)} />}
      </Notice>
    </View>
  );
}

/** Keeps money that is in no record yet in sight, on every tab. */
export function UnfinishedPayments() {
  return useAppSelector(selectPartPayments).map(part => <Reminder key={part.id} {...part} />);
}

const styles = StyleSheet.create({
  reminder: { paddingHorizontal: GUTTER, paddingTop: 8 },
});
