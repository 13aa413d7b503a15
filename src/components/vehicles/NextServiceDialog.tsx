import { addMonths, formatDay, formatOdometer, type NextService, nextServiceForm, planService } from '@baytill/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppSelector, useCommit, useShop, useToday } from '../../redux/hooks';
import { selectVehicle } from '../../redux/selectors/vehicles';
import { layout } from '../../styles/layout';
import { Button } from '../basics/Button';
import { Chips } from '../basics/Chips';
import { DateDialog } from '../form/DateDialog';
import { PressField } from '../form/Field';
import { FormDialog } from '../form/FormFrames';
import { TextField } from '../form/TextField';
import { useZodForm } from '../form/useZodForm';

const MONTHS = [3, 6, 12, 24];
const DISTANCES = { km: [5000, 10_000, 15_000, 20_000], mi: [3000, 5000, 10_000, 12_000] };

/** Sets when a vehicle is next due, by date, by odometer or both. */
export function NextServiceDialog({ vehicleId, onClose }: { vehicleId: string; onClose(): void }) {
  const shop = useShop();
  const today = useToday();
  const commit = useCommit();
  const { nextService, odometer: reading } = useAppSelector(state => selectVehicle(state, vehicleId)!);
  const form = useZodForm(nextServiceForm(shop.locale), {
    day: nextService?.day ?? null,
    odometer: String(nextService?.odometer ?? ''),
  });
  const { day, odometer } = useWatch({ control: form.control });
  const [pickingDay, setPickingDay] = useState(false);
  const set = (name: 'day' | 'odometer') => (value: string) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  const save = (next: NextService) => commit((_, { state }) => planService(selectVehicle(state, vehicleId)!, next));
  const remove = () => save({ day: null, odometer: null }).then(onClose);

  return (
    <>
      <FormDialog
        title="Next service"
        form={form}
        onSave={save}
        onClose={onClose}
        secondary={nextService && <Button kind="secondary" label="No reminder" onPress={remove} style={layout.fill} />}
      >
        <PressField
          label="By date"
          icon="calendar-outline"
          value={day && formatDay(day, shop)}
          onPress={() => setPickingDay(true)}
        />
        <Chips
          choices={MONTHS.map(months => ({ value: addMonths(today, months), label: `${months} months` }))}
          value={day ?? ''}
          onChange={set('day')}
        />
        <TextField
          form={form}
          name="odometer"
          label="Or at odometer"
          kind="whole"
          suffix={shop.odometerUnit}
          hint={reading ? `Now ${formatOdometer(reading, shop)}.` : undefined}
        />
        {reading ? (
          <Chips
            choices={DISTANCES[shop.odometerUnit].map(distance => ({
              value: String(reading + distance),
              label: `+${formatOdometer(distance, shop)}`,
            }))}
            value={odometer}
            onChange={set('odometer')}
          />
        ) : null}
      </FormDialog>
      {pickingDay && (
        <DateDialog title="Due by" mode="date" value={day} onPick={set('day')} onClose={() => setPickingDay(false)} />
      )}
    </>
  );
}
