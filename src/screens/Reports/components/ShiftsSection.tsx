import type { DayRange } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Button, Loadable, Row, RowGroup, SectionTitle } from '../../../components';
import { ShiftRow } from '../../../components/shifts/ShiftRow';
import { useHistory } from '../../../redux/hooks';
import { readShifts } from '../../../storage/queries/shifts';

const SHOWN = 4;

export function ShiftsSection({ range }: { range: DayRange }) {
  const navigation = useNavigation();
  const stored = useHistory(useCallback(read => readShifts(read, { range, most: SHOWN + 1 }), [range]));
  return (
    <>
      <SectionTitle title="Shifts">
        {stored.data?.[SHOWN] && (
          <Button
            kind="link"
            label="See all"
            aria-label="See all shifts"
            onPress={() => navigation.navigate('ShiftHistory', range)}
          />
        )}
      </SectionTitle>
      <Loadable from={stored} cards={1}>
        {shifts => (
          <RowGroup>
            {shifts.slice(0, SHOWN).map(summary => (
              <ShiftRow key={summary.id} summary={summary} />
            ))}
            {shifts.length === 0 && (
              <Row
                title="No shift opened in this period"
                detail="See the others"
                onPress={() => navigation.navigate('Shifts')}
              />
            )}
          </RowGroup>
        )}
      </Loadable>
    </>
  );
}
