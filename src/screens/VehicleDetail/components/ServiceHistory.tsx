import type { Vehicle } from '@baytill/domain';
import { useState } from 'react';
import { Button, Loadable, SectionTitle } from '../../../components';
import { ShareDialog } from '../../../components/documents/ShareDialog';
import { OrderHistory } from '../../../components/orders/OrderHistory';
import { useFollowUps } from '../../../components/orders/useFollowUps';
import { DeclinedWork, LiveWarranties } from '../../../components/orders/VehicleFollowUps';

/** The visits come in one read with what stands above them, which would otherwise move them under a finger. */
export function ServiceHistory({ vehicle: { id, plate, customerId, odometer } }: { vehicle: Vehicle }) {
  const [sharing, setSharing] = useState(false);
  const past = useFollowUps(id);
  return (
    <>
      <Loadable from={past} cards={0}>
        {({ declined, warranties }) => (
          <>
            <DeclinedWork lines={declined} />
            <LiveWarranties warranties={warranties} odometer={odometer} />
          </>
        )}
      </Loadable>
      <SectionTitle title="Service history">
        <Button
          kind="link"
          icon="share-outline"
          label="Share"
          aria-label="Share history"
          onPress={() => setSharing(true)}
        />
      </SectionTitle>
      <OrderHistory
        orders={{ ...past, data: past.data?.orders }}
        none="No visits yet. Check it in to start its history."
      />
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
