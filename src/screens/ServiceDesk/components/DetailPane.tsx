import { memo } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../../components';
import { PaneFrame } from '../../../components/frame/PaneFrame';
import { CustomerActions } from '../../CustomerDetail/components/CustomerActions';
import { CustomerPane } from '../../CustomerDetail/components/CustomerPane';
import { VehicleActions } from '../../VehicleDetail/components/VehicleActions';
import { VehiclePane } from '../../VehicleDetail/components/VehiclePane';
import { WorkOrderPane } from '../../WorkOrder/WorkOrderPane';
import type { Detail } from '../hooks/useDetailOpener';
import { styles } from '../styles';

/** A tablet's second pane. */
export const DetailPane = memo(({ detail, onGone }: { detail?: Detail; onGone(): void }) => {
  switch (detail?.kind) {
    case 'order':
      return <WorkOrderPane orderId={detail.id} />;
    case 'vehicle':
      return (
        <PaneFrame title="Vehicle" actions={<VehicleActions vehicleId={detail.id} tone="ink" onDeleted={onGone} />}>
          <VehiclePane vehicleId={detail.id} />
        </PaneFrame>
      );
    case 'customer':
      return (
        <PaneFrame title="Customer" actions={<CustomerActions customerId={detail.id} tone="ink" onDeleted={onGone} />}>
          <CustomerPane customerId={detail.id} />
        </PaneFrame>
      );
    default:
      return (
        <View style={styles.noDetail}>
          <EmptyState
            icon="clipboard-outline"
            title="Details show here"
            message="Choose a work order, or search for a vehicle or a customer."
          />
        </View>
      );
  }
});
