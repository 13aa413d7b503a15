import type { ImportProgress } from '@baytill/domain';
import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../../redux/hooks';
import { syncNow } from '../../../redux/thunks/sync';
import { useImportProgressQuery } from '../../../services/importService';

const POLL_MS = 500;

/** Follows an import on the server, then pulls what it made. */
export function useProgress(begun: ImportProgress) {
  const dispatch = useAppDispatch();
  const [pollingInterval, setPollingInterval] = useState(POLL_MS);
  const [pulled, setPulled] = useState(false);
  const { data: progress = begun, error } = useImportProgressQuery(begun.id, { pollingInterval });
  const { state } = progress;
  useEffect(() => {
    if (state !== 'running') {
      setPollingInterval(0);
      dispatch(syncNow()).finally(() => setPulled(true));
    }
  }, [dispatch, state]);
  return { ...progress, pulled, outOfTouch: Boolean(error) };
}
