import {
  describeNextService,
  formatOdometer,
  isOpenOrder,
  odometerWarning,
  serviceStanding,
  typedOdometer,
  type Vehicle,
  type WorkOrderLine,
} from '@baytill/domain';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Card, Chip, Divider, Loadable, Notice, TextField } from '../../../components';
import { DuesPill } from '../../../components/dues/DuesPill';
import { useFollowUps } from '../../../components/orders/useFollowUps';
import { DeclinedWork, LiveWarranties } from '../../../components/orders/VehicleFollowUps';
import { VehicleSummary } from '../../../components/vehicles/VehicleSummary';
import { useShop, useToday } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import type { CheckInState } from '../hooks/useCheckIn';
import { styles } from '../styles';

interface KnownVehicleProps extends CheckInState {
  vehicle: Vehicle;
  customerId: string;
  canChange: boolean;
  onOpenOrder(orderId: string): void;
}

/** All that the shop knows of a returning car. What is due or still covered follows the odometer as it is typed. */
export function KnownVehicle({
  form,
  vehicle,
  customerId,
  canChange,
  chooseVehicle,
  carries,
  toggleCarried,
  onOpenOrder,
}: KnownVehicleProps) {
  const shop = useShop();
  const followUps = useFollowUps(vehicle.id);
  const typed = useWatch({ control: form.control, name: 'odometer' });
  const odometer = Math.max(typedOdometer(shop.locale).safeParse(typed).data ?? 0, vehicle.odometer ?? 0);
  const service = serviceStanding({ ...vehicle, odometer }, useToday());
  const chip = (line: WorkOrderLine) => (
    <Chip label={carries(line) ? 'Added' : 'Add'} selected={carries(line)} onPress={() => toggleCarried(line)} />
  );
  return (
    <>
      {followUps.data?.orders.filter(isOpenOrder).map(({ id, number }) => (
        <Notice key={id} icon="clipboard-outline" message={`This vehicle already has an open order, ${number}.`}>
          <Button kind="link" label="Open it" aria-label={`Open order ${number}`} onPress={() => onOpenOrder(id)} />
        </Notice>
      ))}
      <Card style={styles.card}>
        <VehicleSummary vehicleId={vehicle.id} customerId={customerId}>
          <View style={layout.row}>
            <DuesPill customerId={customerId} />
            {canChange && (
              <Button
                kind="link"
                label="Change"
                aria-label="Change vehicle"
                onPress={() => chooseVehicle(undefined)}
                style={styles.besidePlate}
              />
            )}
          </View>
        </VehicleSummary>
        <Divider />
        <TextField
          form={form}
          name="odometer"
          label="Odometer"
          kind="whole"
          autoFocus
          suffix={shop.odometerUnit}
          hint={vehicle.odometer == null ? undefined : `Last reading ${formatOdometer(vehicle.odometer, shop)}`}
          warning={odometerWarning(typed, vehicle.odometer, shop)}
        />
      </Card>
      {(service === 'due' || service === 'overdue') && (
        <Notice
          mood={service === 'overdue' ? 'warn' : 'info'}
          icon="calendar-outline"
          message={`Service ${service === 'overdue' ? 'was' : 'is'} due: ${describeNextService(vehicle, shop)}`}
        />
      )}
      <Loadable from={followUps} cards={0}>
        {({ declined, warranties }) => (
          <>
            <DeclinedWork lines={declined} action={chip} />
            <LiveWarranties warranties={warranties} odometer={odometer} />
          </>
        )}
      </Loadable>
    </>
  );
}
