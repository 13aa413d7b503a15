import { formatDayRange } from '@baytill/domain';
import { EmptyState, ListScreen, Loadable, SectionTitle } from '../../components';
import { ShiftRow } from '../../components/shifts/ShiftRow';
import { useShiftPages } from '../../components/shifts/useShiftPages';
import { useShop } from '../../redux/hooks';
import type { RouteProps } from '../../types/routes';

export function ShiftHistoryScreen({ route: { params: range } }: RouteProps<'ShiftHistory'>) {
  const shifts = useShiftPages({ range });
  return (
    <ListScreen
      title="Shift summaries"
      header={<SectionTitle title={formatDayRange(range, useShop())} />}
      entries={shifts.data ?? []}
      renderRow={summary => <ShiftRow summary={summary} />}
      onEndReached={shifts.readMore}
      empty={
        <Loadable from={shifts}>
          {() => <EmptyState icon="time-outline" title="No shifts" message="Go back and choose other days." />}
        </Loadable>
      }
    />
  );
}
