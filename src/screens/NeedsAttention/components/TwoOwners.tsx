import { chooseOwner, type ConflictOf, saveVehicle, typedPlate, type Vehicle } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { Button, FormDialog, Plate, TextField, toast, useZodForm } from '../../../components';
import { useCommit, useRecord } from '../../../redux/hooks';
import { selectById } from '../../../redux/selectors/records';
import { selectVehicleByPlate } from '../../../redux/selectors/vehicles';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';
import { Matter } from './Matter';

const plateForm = z.object({ plate: typedPlate });

const useOwner = ({ customerId: id }: Vehicle) => ({ id, name: useRecord('Customer', id)?.name ?? 'another customer' });

function CorrectPlateDialog({ vehicle, onClose }: { vehicle: Vehicle; onClose(): void }) {
  const commit = useCommit();
  const owner = useOwner(vehicle);
  const form = useZodForm(plateForm, { plate: vehicle.plate });
  const save = ({ plate }: { plate: string }) =>
    commit((ctx, { state }) => {
      // The server parts them too. This shows it at once.
      const stored = { ...selectById(state, 'Vehicle', vehicle.id)!, mergedInto: undefined };
      return saveVehicle(
        ctx,
        { plate, customerId: owner.id },
        { stored, samePlate: selectVehicleByPlate(state, plate) },
      );
    });
  return (
    <FormDialog title="Correct the plate" form={form} onSave={save} onClose={onClose}>
      <TextField
        form={form}
        name="plate"
        label="Plate"
        kind="code"
        hint={`The real plate of the vehicle that belongs to ${owner.name}.`}
      />
    </FormDialog>
  );
}

export function TwoOwners({ vehicle, survivor, at }: ConflictOf<'owners'>) {
  const navigation = useNavigation();
  const commit = useCommit();
  const [correcting, setCorrecting] = useState(false);
  const [first, second] = [useOwner(survivor), useOwner(vehicle)];

  async function choose({ id, name }: typeof first) {
    await commit((_ctx, { state }) =>
      chooseOwner(
        [survivor, vehicle].map(each => selectById(state, 'Vehicle', each.id)!),
        id,
      ),
    );
    toast.done(`${survivor.plate} belongs to ${name}`);
  }

  return (
    <Matter
      icon="car-outline"
      title="One plate has two owners"
      at={at}
      story={`One device registered it to ${first.name}, and another to ${second.name}. It is now one vehicle with both histories. Who owns it?`}
      links={{
        'See the vehicle': () => navigation.navigate('VehicleDetail', { vehicleId: survivor.id }),
        'A plate was mistyped': () => setCorrecting(true),
      }}
    >
      <Plate plate={survivor.plate} />
      <View style={layout.wrap}>
        {[first, second].map(owner => (
          <Button
            key={owner.id}
            kind="secondary"
            icon="person-outline"
            label={owner.name}
            onPress={() => choose(owner)}
            style={styles.wideAction}
          />
        ))}
      </View>
      {correcting && <CorrectPlateDialog vehicle={vehicle} onClose={() => setCorrecting(false)} />}
    </Matter>
  );
}
