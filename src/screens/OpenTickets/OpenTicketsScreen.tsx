import { EmptyState, SearchScreen } from '../../components';
import { useAppSelector } from '../../redux/hooks';
import { selectWorkingSetLoaded } from '../../redux/selectors/sync';
import type { RouteProps } from '../../types/routes';
import { TicketRow } from './components/TicketRow';
import { useOpenTickets } from './hooks/useOpenTickets';

export function OpenTicketsScreen({ navigation }: RouteProps<'OpenTickets'>) {
  const { find, any, reopen, discard } = useOpenTickets();
  return (
    <SearchScreen
      title="Open Tickets"
      placeholder="Ticket, customer or item"
      find={find}
      loading={!useAppSelector(selectWorkingSetLoaded)}
      searchable={any}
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
