import { cancelOrder, type OrderStep, proposedLines, showNumber, stepOrder } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../../components';
import { useMoney } from '../../../redux/hooks';
import type { OrderProps } from '../types';
import { useJobCommit } from './useJobCommit';

/** Moves an open order through its states. */
export function useOrderSteps({ view, show }: OrderProps) {
  const { order, customer, deposit, bill } = view;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const money = useMoney();
  const change = useJobCommit(order.id);

  const step = (status: OrderStep) =>
    change((ctx, job) => (job.order.status === status ? [] : stepOrder(ctx, job.order, status)));

  // Finishing the invoice completes the order, so backing out of Payment leaves it as it was.
  const pay = () => navigation.navigate('Payment', { kind: 'order', orderId: order.id });

  async function invoice() {
    const nothingToBill = {
      title: 'Invoice with nothing on it?',
      message: 'This order has no labour or parts to bill. Once it is invoiced, none can be added.',
      yes: 'Invoice',
    };
    if (proposedLines(view).length > 0) {
      show({ name: 'approval', invoicing: true });
    } else if (bill.lines.length > 0 || (await confirm(nothingToBill))) {
      pay();
    }
  }

  async function cancel() {
    const aboutDeposit = ` The deposit of ${money(deposit)} goes to the account of ${
      customer?.name ?? 'the customer'
    }. It pays off any dues, and the owner can pay back the rest.`;
    const sure = await confirm({
      title: `Cancel order ${showNumber(order)}?`,
      message: `Nothing is billed, and it cannot be opened again.${deposit > 0 ? aboutDeposit : ''}`,
      yes: 'Cancel order',
      no: 'Keep order',
    });
    if (sure) {
      await change((ctx, job) => cancelOrder(ctx, job.order));
    }
  }

  return { step, pay, invoice, cancel };
}
