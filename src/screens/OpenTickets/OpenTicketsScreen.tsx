import { EmptyState, ListScreen } from '../../components';
import { useAppSelector } from '../../redux/hooks';
import { selectWorkingSetLoaded } from '../../redux/selectors/sync';
import type { RouteProps } from '../../types/routes';
import { TicketRow } from './components/TicketRow';
import { useOpenTickets } from './hooks/useOpenTickets';

export function OpenTicketsScreen({ navigation }: RouteProps<'OpenTickets'>) {
  const { tickets, any, box, reopen, discard } = useOpenTickets();
  return (
    <ListScreen
      title="Open Tickets"
      entries={tickets}
      loading={!useAppSelector(selectWorkingSetLoaded)}
      search={any ? { ...box, placeholder: 'Ticket, customer or item' } : undefined}
      renderRow={ticket => <TicketRow ticket={ticket} onOpen={reopen} onVoid={discard} />}
      empty={
        <EmptyState
          icon="albums-outline"
          title="No open tickets"
          message="Park a sale to serve someone else, then pick it up here on any device."
          action={{ label: 'Back to the Counter', onPress: navigation.goBack }}
        />
      }
    />
  );
}
