import type { Vehicle } from '@baytill/domain';
import { View } from 'react-native';
import { Card, Plate, Row, RowGroup, SectionTitle, Txt } from '../../../components';
import { vehicleRow } from '../../../components/vehicles/vehicleRow';
import { useRecord } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import type { PlateOffer } from '../hooks/usePlateScan';

function Suggestion({ vehicle, onPick }: { vehicle: Vehicle; onPick(vehicle: Vehicle): void }) {
  const owner = useRecord('Customer', vehicle.customerId);
  return <Row {...vehicleRow(vehicle, owner?.name)} onPress={() => onPick(vehicle)} />;
}

export function Suggestions({ plate, isKnown, vehicles, onPick }: PlateOffer & { onPick(vehicle: Vehicle): void }) {
  if (vehicles.length === 0) {
    return (
      <Card>
        <Plate plate={plate} size={24} />
        <Txt weight="semibold">No vehicle has this plate</Txt>
        <Txt size={14} tone="muted">
          Register it, or check it in with just a name and phone.
        </Txt>
      </Card>
    );
  }
  return (
    <>
      {!isKnown && (
        <View style={layout.row}>
          <Plate plate={plate} />
          <Txt size={14} tone="slate">
            is not on file.
          </Txt>
        </View>
      )}
      <SectionTitle title={vehicles.length === 1 ? 'Is it this one?' : 'Is it one of these?'} />
      <RowGroup>
        {vehicles.map(vehicle => (
          <Suggestion key={vehicle.id} vehicle={vehicle} onPick={onPick} />
        ))}
      </RowGroup>
    </>
  );
}
