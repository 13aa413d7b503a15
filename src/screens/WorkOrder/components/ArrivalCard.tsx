import { formatOdometer, isOpenOrder } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, Divider, Icon, Tap, Txt } from '../../../components';
import { VehicleSummary } from '../../../components/vehicles/VehicleSummary';
import { useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';
import type { OrderProps } from '../types';

export function ArrivalCard({ view: { order }, show }: OrderProps) {
  const navigation = useNavigation();
  const shop = useShop();
  const complaint = (
    <View style={styles.complaint}>
      <Txt size={14} tone="muted">
        Complaint
      </Txt>
      <Txt tone={order.complaint ? 'ink' : 'muted'}>{order.complaint || 'None noted'}</Txt>
    </View>
  );
  return (
    <Card>
      <Tap onPress={() => navigation.navigate('VehicleDetail', { vehicleId: order.vehicleId })}>
        <VehicleSummary vehicleId={order.vehicleId} customerId={order.customerId}>
          <View style={layout.row}>
            {order.odometerIn !== null && (
              <Txt size={14} tone="muted">
                {formatOdometer(order.odometerIn, shop)}
              </Txt>
            )}
            <Icon name="chevron-forward" tone="brand" />
          </View>
        </VehicleSummary>
      </Tap>
      <Divider />
      {isOpenOrder(order) ? <Tap onPress={() => show({ name: 'arrival' })}>{complaint}</Tap> : complaint}
    </Card>
  );
}
