import { Chips, EmptyState, ListScreen } from '../../components';
import type { RouteProps } from '../../types/routes';
import { Reminder } from './components/Reminder';
import { useServiceDue } from './hooks/useServiceDue';

export function ServiceDueScreen({ navigation }: RouteProps<'ServiceDue'>) {
  const { loading, vehicles, filter } = useServiceDue();
  return (
    <ListScreen
      title="Due for service"
      loading={loading}
      entries={vehicles}
      header={filter && <Chips {...filter} />}
      renderRow={vehicle => <Reminder vehicle={vehicle} />}
      empty={
        <EmptyState
          icon="calendar-outline"
          title="Nobody to remind"
          message="Set the next service when you complete a job, or on the vehicle. It shows here a month ahead."
          action={{ label: 'Find a vehicle', onPress: navigation.goBack }}
        />
      }
    />
  );
}
