import type { ReactNode } from 'react';
import type { ReadResult } from '../../redux/hooks';
import { messageOf } from '../basics/toast';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface LoadableProps<T> {
  /** What `useStored` or an RTK Query hook returned. */
  from: Omit<ReadResult<T>, 'data'> & { data?: T };
  cards?: number;
  children(data: T): ReactNode;
}

/** A skeleton, then the content, or the reason that it did not load. */
export function Loadable<T>({ from, cards, children }: LoadableProps<T>) {
  if (from.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This did not load"
        message={messageOf(from.error)}
        action={{ label: 'Try again', onPress: from.refetch }}
      />
    );
  }
  return from.data === undefined ? <Skeleton cards={cards} /> : children(from.data);
}
