import type { Vehicle } from '@baytill/domain';
import { useState } from 'react';
import { Button, SectionTitle } from '../../../components';
import { ShareDialog } from '../../../components/documents/ShareDialog';
import { OrderHistory } from '../../../components/orders/OrderHistory';
import { useVehicleOrders } from '../../../components/orders/useVehicleOrders';

export function ServiceHistory({ vehicle: { id, plate, customerId } }: { vehicle: Vehicle }) {
  const [sharing, setSharing] = useState(false);
  return (
    <>
      <SectionTitle title="Service history">
        <Button
          kind="link"
          icon="share-outline"
          label="Share"
          aria-label="Share history"
          onPress={() => setSharing(true)}
        />
      </SectionTitle>
      <OrderHistory orders={useVehicleOrders(id)} none="No visits yet. Check it in to start its history." />
      {sharing && (
        <ShareDialog
          request={{ document: 'history', subjectId: id, ownerId: customerId }}
          reference={plate.toUpperCase()}
          customerId={customerId}
          onClose={() => setSharing(false)}
        />
      )}
    </>
  );
}
