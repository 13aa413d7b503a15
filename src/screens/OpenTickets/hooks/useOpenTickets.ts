import { compareText, createSearch, type Sale } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { toast, useConfirm, useIsWide } from '../../../components';
import { useAll, useAppDispatch, useNow } from '../../../redux/hooks';
import { discardTicket, reopenTicket } from '../../../redux/thunks/cart';
import type { StackNavigation } from '../../../types/routes';

const searchTickets = createSearch<Sale>(({ ticketName, customerName, lines }) => [
  ticketName,
  customerName,
  ...lines.map(({ name }) => name),
]);

export function useOpenTickets() {
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const wide = useIsWide();
  const now = useNow();
  const all = useAll('Sale');
  const newestFirst = useMemo(() => [...all].sort((a, b) => compareText(b.createdAt, a.createdAt)), [all]);
  const find = (query: string) => searchTickets(newestFirst, query);

  async function reopen({ id }: Sale) {
    const parkedAs = await dispatch(reopenTicket(id, now));
    if (parkedAs) {
      toast.done(`The sale in progress is parked as “${parkedAs}”`);
    }
    return navigation.isFocused() && (wide ? navigation.goBack() : navigation.replace('Cart'));
  }

  async function discard({ id, ticketName }: Sale) {
    const message = `“${ticketName}” will be closed on every device, with nothing charged.`;
    if (await confirm({ title: 'Void this ticket?', message, yes: 'Void' })) {
      await dispatch(discardTicket(id));
      toast.done('Ticket voided');
    }
  }

  return { find, any: all.length > 0, reopen, discard };
}
