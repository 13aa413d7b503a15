import { selectHistoryLoaded } from '../selectors/sync';
import type { Reader } from '../../storage/Reader';
import { useAppSelector } from './useStore';
import { type ReadResult, useStored } from './useStored';

const notYet = async () => undefined;

/** As `useStored`, but it reads nothing until the first pull has ended: part of a total would be a wrong one. */
export function useHistory<T>(load: (read: Reader) => Promise<T>): ReadResult<T> {
  const { data, error, refetch } = useStored<T | undefined>(useAppSelector(selectHistoryLoaded) ? load : notYet);
  return { data, error, refetch };
}
