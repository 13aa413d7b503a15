import { type VehicleDetails, vehicleTitle } from '@baytill/domain';
import { View } from 'react-native';
import { Button, Card, FormScreen, Notice, SectionTitle, TextField, toast } from '../../components';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';
import { CatalogueField } from './components/CatalogueField';
import { OwnerField } from './components/OwnerField';
import { useMakesAndModels } from './hooks/useMakesAndModels';
import { useVehicleForm } from './hooks/useVehicleForm';

export function VehicleEditScreen({ navigation, route }: RouteProps<'VehicleEdit'>) {
  const { form, stored, make, duplicate, odometerUnit, lowOdometer, save } = useVehicleForm(route.params);
  const { makes, models } = useMakesAndModels(make);
  const { isSubmitting, isSubmitSuccessful } = form.formState;

  async function onSave(details: VehicleDetails) {
    if (duplicate && !stored) {
      toast.done(`${duplicate.plate} is already registered`);
      return navigation.replace('VehicleDetail', { vehicleId: duplicate.id });
    }
    const { id } = await save(details);
    return stored ? navigation.goBack() : navigation.replace('VehicleDetail', { vehicleId: id });
  }

  return (
    <FormScreen title={stored ? 'Edit vehicle' : 'New vehicle'} form={form} onSave={onSave}>
      <Card style={layout.stack}>
        <TextField
          form={form}
          name="plate"
          label="Plate"
          kind="code"
          autoFocus={!stored && !route.params.plate}
          hint={stored?.noPlate ? 'Replace this with the real plate when it has one.' : undefined}
        />
        {/* Once saved, a new vehicle would find itself. */}
        {duplicate && !isSubmitting && !isSubmitSuccessful && (
          <Notice message={`Already registered: ${vehicleTitle(duplicate)}`}>
            <Button
              kind="link"
              label="Open"
              onPress={() => navigation.navigate('VehicleDetail', { vehicleId: duplicate.id })}
            />
          </Notice>
        )}
        <OwnerField form={form} storedOwnerId={stored?.customerId} />
      </Card>
      <SectionTitle title="Details" />
      <Card style={layout.stack}>
        <CatalogueField form={form} name="make" label="Make" offered={makes} />
        <CatalogueField form={form} name="model" label="Model" offered={models} />
        <View style={layout.pair}>
          <TextField form={form} name="year" label="Year" kind="whole" style={layout.fill} />
          <TextField form={form} name="colour" label="Colour" kind="name" style={layout.fill} />
        </View>
        <TextField
          form={form}
          name="odometer"
          label="Odometer"
          kind="whole"
          suffix={odometerUnit}
          warning={lowOdometer}
        />
        <TextField form={form} name="vin" label="VIN" kind="code" hint="Optional. 17 characters." />
      </Card>
    </FormScreen>
  );
}
