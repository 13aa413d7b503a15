import { type ComponentProps, useEffect } from 'react';
import { useDevices } from '../../devices/useDevices';
import { isUnreachable } from '../../services/backend';
import { EmptyState } from './EmptyState';
import { Loadable } from './Loadable';

type FromServerProps<T> = ComponentProps<typeof Loadable<T>> & {
  /** Ends the sentence "Connect to ...". */
  purpose: string;
};

/** A Loadable for what only the server holds. It loads by itself once the connection is back. */
export function FromServer<T>({ purpose, ...loadable }: FromServerProps<T>) {
  const { network } = useDevices();
  const { error, refetch } = loadable.from;
  useEffect(() => network.onChange(() => refetch()), [network, refetch]);
  return isUnreachable(error) ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="This needs a connection"
      message={`Connect to ${purpose}. The service desk and the counter carry on without one.`}
      action={{ label: 'Try again', onPress: refetch }}
    />
  ) : (
    <Loadable {...loadable} />
  );
}
