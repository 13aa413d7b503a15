import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import type { Reader } from '../../storage/Reader';
import { readStored } from '../thunks/commit';
import type { RootState } from '../types';
import { useAppDispatch } from './useStore';

export interface ReadResult<T> {
  /** Undefined until the first read ends. */
  data: T | undefined;
  error?: { message?: string };
  refetch(): unknown;
}

/**
 * Reads history from storage, and again whenever records change while the screen
 * is in view. `load` must be memoised: a new one starts from a skeleton.
 */
export function useStored<T>(load: (read: Reader) => Promise<T>): ReadResult<T> {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [result, setResult] = useState<{ load?: unknown; data?: T; error?: Error }>({});

  const readNow = useCallback(
    () =>
      dispatch(readStored(load)).then(
        data => ({ load, data }),
        error => ({ load, error }),
      ),
    [dispatch, load],
  );

  useFocusEffect(
    useCallback(() => {
      let [active, reading, seen] = [true, false, -1];
      async function catchUp() {
        while (active && !reading && seen !== store.getState().sync.revision) {
          [reading, seen] = [true, store.getState().sync.revision];
          const next = await readNow();
          reading = false;
          if (active) {
            setResult(last => (shallowEqual(last, next) ? last : next));
          }
        }
      }
      catchUp();
      const unsubscribe = store.subscribe(catchUp);
      return () => {
        active = false;
        unsubscribe();
      };
    }, [store, readNow]),
  );

  const { data, error } = result.load === load ? result : {};
  return { data, error, refetch: () => readNow().then(setResult) };
}
