import { takeTender } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAppSelector, useMoney } from '../../redux/hooks';
import { CART, selectCheckout } from '../../redux/selectors/checkout';
import { selectCurrentShift } from '../../redux/selectors/shifts';
import { Button } from '..';
import { useFinishPayment } from '../payments/useFinishPayment';

/** Beside a longer amount, Exact cash gives up some of its width. */
const SHORT_AMOUNT = 10;
/** A longer amount would be cut short, so Charge leaves it out. */
const LONGEST_AMOUNT = 15;

/** Their screen owns the shift prompt, which must outlast these moving when a tablet is turned. */
export function ChargeButtons({ ensureShift }: { ensureShift(): Promise<boolean> }) {
  const navigation = useNavigation();
  const money = useMoney();
  const finishPayment = useFinishPayment();
  const checkout = useAppSelector(state => selectCheckout(state, CART));
  const inShift = useAppSelector(state => selectCurrentShift(state) !== undefined);
  const empty = checkout.bill?.lines.length === 0;
  const due = Math.max(0, checkout.due);

  const charge = async () => (await ensureShift()) && !empty && navigation.navigate('Payment', CART);
  const exactCash = async () =>
    (await ensureShift()) &&
    finishPayment(checkout, due > 0 ? takeTender(due, { tender: 'cash', offered: due }, false) : undefined);

  return (
    <>
      <Button
        kind="secondary"
        label="Exact cash"
        disabled={empty}
        onPress={exactCash}
        style={money(due).length > SHORT_AMOUNT && styles.twoLines}
      />
      <Button
        label={money(due).length > LONGEST_AMOUNT ? 'Charge' : `Charge ${money(due)}`}
        disabled={empty && inShift}
        onPress={charge}
        style={styles.charge}
      />
    </>
  );
}

const styles = StyleSheet.create({
  charge: { flex: 1, paddingHorizontal: 4 },
  twoLines: { width: 74 },
});
