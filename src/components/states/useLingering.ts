import { useEffect, useState } from 'react';
import type { ReadResult } from '../../redux/hooks';
import { UNNOTICED_MS } from './Skeleton';

/** Keeps the last data while a quick read replaces it, so that its views are updated and not built again. */
export function useLingering<T>(result: ReadResult<T>): ReadResult<T> {
  const { data } = result;
  const [last, setLast] = useState(data);
  if (data !== undefined && data !== last) {
    setLast(data);
  }
  useEffect(() => {
    const timer = data === undefined ? setTimeout(() => setLast(undefined), UNNOTICED_MS) : undefined;
    return () => clearTimeout(timer);
  }, [data]);
  return { ...result, data: data ?? last };
}
