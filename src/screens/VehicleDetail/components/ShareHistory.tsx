import type { Vehicle } from '@baytill/domain';
import { useState } from 'react';
import { Button } from '../../../components';
import { ShareDialog } from '../../../components/documents/ShareDialog';

export function ShareHistory({ vehicle: { id, plate, customerId } }: { vehicle: Vehicle }) {
  const [sharing, setSharing] = useState(false);
  return (
    <>
      <Button
        kind="link"
        icon="share-outline"
        label="Share"
        aria-label="Share history"
        onPress={() => setSharing(true)}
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
