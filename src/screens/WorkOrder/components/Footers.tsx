import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components';
import { useMoney } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import { useOrderSteps } from '../hooks/useOrderSteps';
import type { OrderView } from '../hooks/useOrderView';
import { useRepeat } from '../hooks/useRepeat';
import type { OrderProps } from '../types';

type Action = { label: string; onPress(): unknown };

export function OpenFooter(props: OrderProps) {
  const money = useMoney();
  const { step, invoice } = useOrderSteps(props);
  const complete = { label: 'Mark completed', onPress: () => step('completed') };
  const byStatus: Record<string, [main: Action, other?: Action]> = {
    checked_in: [
      { label: 'Start work', onPress: () => step('in_progress') },
      { label: 'Invoice now', onPress: invoice },
    ],
    in_progress: [complete, { label: 'Awaiting parts', onPress: () => step('awaiting_parts') }],
    awaiting_parts: [complete, { label: 'Resume work', onPress: () => step('in_progress') }],
    completed: [{ label: `Invoice ${money(props.view.bill.total)}`, onPress: invoice }],
  };
  const [main, other] = byStatus[props.view.order.status]!;
  return (
    <>
      {other && <Button {...other} kind="secondary" style={layout.fill} />}
      <Button {...main} style={layout.fill} />
    </>
  );
}

export function ClosedFooter({ view }: { view: OrderView }) {
  const navigation = useNavigation();
  const { repeat } = useRepeat(view);
  const { saleId, vehicleId } = view.order;
  const main: Action = saleId
    ? { label: 'View receipt', onPress: () => navigation.navigate('Receipt', { kind: 'sale', id: saleId }) }
    : { label: 'Check in again', onPress: () => navigation.navigate('CheckIn', { vehicleId }) };
  return (
    <>
      {repeat && <Button kind="secondary" icon="repeat" label="Repeat" onPress={repeat} style={layout.fill} />}
      <Button {...main} style={layout.fill} />
    </>
  );
}
