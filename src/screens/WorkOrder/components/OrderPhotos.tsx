import { type PhotoStage, takesPhotos } from '@baytill/domain';
import { useCallback } from 'react';
import { Loadable, RowGroup, SectionTitle } from '../../../components';
import { PhotoStrip } from '../../../components/photos/PhotoStrip';
import { useAppDispatch, useStored, useToday } from '../../../redux/hooks';
import { attachPhotos, discardPhoto } from '../../../redux/thunks/photos';
import { readPhotos } from '../../../storage/queries/orders';
import type { OrderView } from '../hooks/useOrderView';

const STAGES: PhotoStage[] = ['check_in', 'completion'];

export function OrderPhotos({ view }: { view: OrderView }) {
  const dispatch = useAppDispatch();
  const { id: orderId, status } = view.order;
  const editable = takesPhotos(view, useToday());
  const loading = useStored(useCallback(read => readPhotos(read, orderId), [orderId]));
  const edits = (stage: PhotoStage) => ({
    onAdd: (uris: string[]) => dispatch(attachPhotos(orderId, stage, uris)),
    onDelete: (id: string) => dispatch(discardPhoto(orderId, id)),
  });
  return (
    <Loadable from={loading} cards={0}>
      {photos =>
        (editable || photos.length > 0) && (
          <>
            <SectionTitle title="Photos" />
            <RowGroup>
              {STAGES.map(stage => {
                const shots = photos.filter(photo => photo.stage === stage);
                const reached = editable && (stage === 'check_in' || status !== 'checked_in');
                return (
                  (reached || shots.length > 0) && (
                    <PhotoStrip key={stage} stage={stage} shots={shots} {...(editable && edits(stage))} />
                  )
                );
              })}
            </RowGroup>
          </>
        )
      }
    </Loadable>
  );
}
