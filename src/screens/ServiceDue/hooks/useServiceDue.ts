import { useMemo, useState } from 'react';
import { useAppSelector, useToday } from '../../../redux/hooks';
import { selectWorkingSetLoaded } from '../../../redux/selectors/sync';
import { selectDueForService } from '../../../redux/selectors/vehicles';

export function useServiceDue() {
  const today = useToday();
  const due = useAppSelector(state => selectDueForService(state, today));
  const waiting = useMemo(() => due.filter(({ nextService }) => !nextService?.remindedAt), [due]);
  const [onlyWaiting, setOnlyWaiting] = useState(false);
  return {
    loading: !useAppSelector(selectWorkingSetLoaded),
    vehicles: onlyWaiting ? waiting : due,
    filter: due.length > 0 && {
      choices: [
        { value: false, label: `All · ${due.length}` },
        { value: true, label: `Not contacted · ${waiting.length}` },
      ],
      value: onlyWaiting,
      onChange: setOnlyWaiting,
    },
  };
}
