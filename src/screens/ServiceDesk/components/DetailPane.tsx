import { memo } from 'react';
import { PaneFrame } from '../../../components/frame/PaneFrame';
import { WithItems } from '../../../components/states/Launch';
import { CustomerActions } from '../../CustomerDetail/components/CustomerActions';
import { CustomerPane } from '../../CustomerDetail/components/CustomerPane';
import { VehicleActions } from '../../VehicleDetail/components/VehicleActions';
import { VehiclePane } from '../../VehicleDetail/components/VehiclePane';
import { WorkOrderPane } from '../../WorkOrder/WorkOrderPane';
import type { Detail, Opener } from '../hooks/useDetailOpener';
import { Workload } from './Workload';

function DetailView({ detail, onGone }: { detail: Detail; onGone(): void }) {
  switch (detail.kind) {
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
  }
}

/** A tablet's second pane. */
export const DetailPane = memo(({ detail, open, onGone }: { detail?: Detail; open: Opener; onGone(): void }) =>
  detail ? (
    <WithItems>
      <DetailView detail={detail} onGone={onGone} />
    </WithItems>
  ) : (
    <Workload open={open} />
  ),
);
