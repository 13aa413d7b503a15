import { describeNextService, formatDate, markReminded, reminderText, type Vehicle } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Txt } from '../../../components';
import { ContactButtons } from '../../../components/customers/ContactButtons';
import { ServicePill } from '../../../components/vehicles/ServicePill';
import { VehicleSummary } from '../../../components/vehicles/VehicleSummary';
import { useCommit, useRecord, useShop } from '../../../redux/hooks';
import { selectVehicle } from '../../../redux/selectors/vehicles';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

export const Reminder = memo(({ vehicle }: { vehicle: Vehicle }) => {
  const navigation = useNavigation();
  const shop = useShop();
  const commit = useCommit();
  const owner = useRecord('Customer', vehicle.customerId);
  const remindedAt = vehicle.nextService?.remindedAt;
  return (
    <View style={styles.reminder}>
      <Tap onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })} style={styles.summary}>
        <VehicleSummary vehicleId={vehicle.id}>
          <ServicePill vehicle={vehicle} />
        </VehicleSummary>
        <Txt size={14} tone="muted">
          Due: {describeNextService(vehicle, shop)}
          {owner?.phone || owner?.email ? '' : ' · No phone or e-mail'}
        </Txt>
        {remindedAt ? (
          <View style={layout.row}>
            <Icon name="checkmark-circle" size={16} tone="good" />
            <Txt size={14} weight="medium" tone="good">
              Contacted {formatDate(remindedAt, shop)}
            </Txt>
          </View>
        ) : null}
      </Tap>
      {owner && (
        <ContactButtons
          customer={owner}
          message={reminderText(shop, owner, vehicle)}
          onContact={() => commit((ctx, { state }) => markReminded(ctx, selectVehicle(state, vehicle.id)!))}
        />
      )}
    </View>
  );
});
