import { useState } from 'react';
import { Button, Card, EmptyState, ListScreen, Loadable, SectionTitle, Txt } from '../../components';
import { CloseShiftDialog } from '../../components/shifts/CloseShiftDialog';
import { OpenShiftDialog } from '../../components/shifts/OpenShiftDialog';
import { ShiftRow } from '../../components/shifts/ShiftRow';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';
import { CurrentShift } from './components/CurrentShift';
import { useShifts } from './hooks/useShifts';

export function ShiftsScreen({ navigation }: RouteProps<'Shifts'>) {
  const { currentId, others } = useShifts();
  const [opening, setOpening] = useState(false);
  const [closingId, setClosingId] = useState<string>();
  return (
    <>
      <ListScreen
        title="Shifts"
        header={
          <>
            {currentId ? (
              <CurrentShift shiftId={currentId} />
            ) : (
              <Card>
                <EmptyState
                  icon="time-outline"
                  title="No shift is open"
                  message="Count the drawer and open a shift to take money on this device."
                />
              </Card>
            )}
            <SectionTitle title="History" />
          </>
        }
        entries={others.data ?? []}
        renderRow={summary => <ShiftRow summary={summary} />}
        onEndReached={others.readMore}
        empty={
          <Loadable from={others} cards={2}>
            {() => (
              <Txt size={14} tone="muted">
                Each shift is listed here once it is closed.
              </Txt>
            )}
          </Loadable>
        }
        footer={
          <Button
            label={currentId ? 'Close Shift' : 'Open Shift'}
            onPress={() => (currentId ? setClosingId(currentId) : setOpening(true))}
            style={layout.fill}
          />
        }
      />
      {opening && <OpenShiftDialog onClose={() => setOpening(false)} />}
      {closingId ? (
        <CloseShiftDialog
          shiftId={closingId}
          onClose={() => setClosingId(undefined)}
          onCounted={() => navigation.navigate('ShiftSummary', { shiftId: closingId })}
        />
      ) : null}
    </>
  );
}
