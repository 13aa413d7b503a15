import { useState } from 'react';
import { useController } from 'react-hook-form';
import { PressField } from '../../../components';
import { CustomerPicker } from '../../../components/customers/CustomerPicker';
import { useRecord } from '../../../redux/hooks';
import type { VehicleForm } from '../hooks/useVehicleForm';

export function OwnerField({ form, storedOwnerId }: { form: VehicleForm; storedOwnerId?: string }) {
  const { field, fieldState } = useController({ control: form.control, name: 'customerId' });
  const owner = useRecord('Customer', field.value);
  const storedOwner = useRecord('Customer', storedOwnerId);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PressField
        label="Owner"
        icon="person-outline"
        placeholder="Find or add a customer"
        value={owner?.name}
        error={fieldState.error?.message}
        warning={storedOwner && storedOwner !== owner && `Work orders so far and dues stay with ${storedOwner.name}.`}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <CustomerPicker title="Owner" onPick={({ id }) => field.onChange(id)} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
