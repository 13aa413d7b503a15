import { describeNextService, formatOdometer, type Vehicle, vehicleTitle } from '@baytill/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, IconDisc, Plate, Row, RowGroup, Txt } from '../../../components';
import { Facts } from '../../../components/list/Facts';
import { NextServiceDialog } from '../../../components/vehicles/NextServiceDialog';
import { ServicePill } from '../../../components/vehicles/ServicePill';
import { useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';

export function VehicleCard({ vehicle }: { vehicle: Vehicle }) {
  const shop = useShop();
  return (
    <Card style={layout.stack}>
      <View style={layout.spread}>
        <Plate plate={vehicle.plate} size={vehicle.plate.length > 10 ? 20 : 24} />
        <IconDisc icon="car-sport-outline" />
      </View>
      <Txt size={20} weight="bold">
        {vehicleTitle(vehicle)}
      </Txt>
      <Facts
        facts={{
          Odometer: typeof vehicle.odometer === 'number' && formatOdometer(vehicle.odometer, shop),
          Colour: vehicle.colour,
          VIN: vehicle.vin,
        }}
      />
    </Card>
  );
}

export function NextServiceRow({ vehicle }: { vehicle: Vehicle }) {
  const planned = describeNextService(vehicle, useShop());
  const [editing, setEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="calendar-outline"
          title="Next service"
          detail={planned || 'Not set'}
          aside={planned ? <ServicePill vehicle={vehicle} /> : undefined}
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      {editing && <NextServiceDialog vehicleId={vehicle.id} onClose={() => setEditing(false)} />}
    </>
  );
}
