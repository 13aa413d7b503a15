import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { openPicture } from '../../redux/thunks/photos';
import { isUnreachable } from '../../services/backend';
import { messageOf } from '..';

/** A stored photo, or one that has only been picked so far, which has its `uri`. */
export interface Shot {
  id: string;
  uri?: string;
  createdAt?: string;
}

/** The picture's address, or why there is none yet. After a failure it tries again at each sync. */
export function usePicture({ id, uri }: Shot): { uri?: string; problem?: string } {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<{ uri?: string; problem?: string }>({ uri });
  const syncedAt = useAppSelector(state => state.sync.marks.lastSyncAt);
  useEffect(() => {
    if (!found.uri) {
      dispatch(openPicture(id)).then(
        address => setFound({ uri: address }),
        error => setFound({ problem: isUnreachable(error) ? 'Connect to load this photo.' : messageOf(error) }),
      );
    }
  }, [dispatch, id, found.uri, syncedAt]);
  return found;
}

/** Undefined once the server has the picture. */
export function useUpload({ id }: Shot) {
  const unsent = useAppSelector(state => state.unsentPhotos[id]);
  return unsent && { ...unsent, label: unsent.refusal ? 'Not sent' : unsent.sending ? 'Uploading' : 'To upload' };
}
