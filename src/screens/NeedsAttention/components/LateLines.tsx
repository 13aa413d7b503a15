import {
  billLateLines,
  type ConflictOf,
  markSettled,
  priceBill,
  showNumber,
  sortOrderLines,
  type WorkOrder,
} from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { BillCard, BillRow, Button, Loadable, useConfirm } from '../../../components';
import { useCommit, useShop, useStored } from '../../../redux/hooks';
import { selectVehicle } from '../../../redux/selectors/vehicles';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';
import { Matter } from './Matter';

export function LateLines({ id: orderId, at, lines: unsorted }: ConflictOf<'lines'>) {
  const navigation = useNavigation();
  const commit = useCommit();
  const confirm = useConfirm();
  const lines = sortOrderLines(unsorted);
  const bill = priceBill(useShop(), { lines });
  const stored = useStored(useCallback(read => read.record('WorkOrder', orderId), [orderId]));

  async function billNow(order: WorkOrder) {
    const [followUp] = await commit((ctx, { state }) =>
      billLateLines(ctx, order, selectVehicle(state, order.vehicleId), lines),
    );
    navigation.navigate('WorkOrder', { orderId: followUp!.record.id });
  }

  async function waive() {
    const message = 'The work stays on its order as Not billed, and leaves this list.';
    if (await confirm({ title: 'Leave it unbilled?', message, yes: 'Leave unbilled' })) {
      await commit(ctx => markSettled(ctx, lines, 'Not charged'));
    }
  }

  return (
    <Loadable from={stored} cards={1}>
      {order => (
        <Matter
          icon="construct-outline"
          title={`Work on order ${showNumber(order)} was not billed`}
          at={at}
          story="It was added on one device while another was invoicing the order, so the invoice left it out."
          links={{ 'See the order': () => navigation.navigate('WorkOrder', { orderId }) }}
        >
          <BillCard>
            {bill.lines.map(line => (
              <BillRow key={line.id} label={line.name} amount={line.lineTotal} />
            ))}
          </BillCard>
          <View style={layout.wrap}>
            <Button label="Bill it now" onPress={() => billNow(order)} style={styles.action} />
            <Button kind="secondary" label="Do not charge" onPress={waive} style={styles.action} />
          </View>
        </Matter>
      )}
    </Loadable>
  );
}
