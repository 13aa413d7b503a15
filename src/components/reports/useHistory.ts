import { type Loading, useAppSelector, useStored } from '../../redux/hooks';
import { selectHistoryLoaded } from '../../redux/selectors/sync';
import type { Reader } from '../../storage/Reader';

const notYet = async () => undefined;

/** As `useStored`, but it reads nothing until the first pull has ended: part of a total would be a wrong one. */
export function useHistory<T>(load: (read: Reader) => Promise<T>): Loading<T> {
  const { data, error, refetch } = useStored<T | undefined>(useAppSelector(selectHistoryLoaded) ? load : notYet);
  return { data, error, refetch };
}
