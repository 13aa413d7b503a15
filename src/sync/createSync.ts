import type { Network } from '../devices/basics';
import { LiveUpdates } from './LiveUpdates';
import type { SyncLink } from './SyncLink';
import { syncRound } from './syncRound';
import { SyncWorker, type WorkerHooks } from './SyncWorker';

/** A shop's worker, with all that wakes it. It does nothing until `start`. */
export function createSync(link: SyncLink, network: Network, { onStatus, onFailure }: Omit<WorkerHooks, 'round'>) {
  let listening = false;
  const worker: SyncWorker = new SyncWorker({
    round: () => syncRound(link),
    onFailure,
    onStatus(status) {
      // The socket follows the rounds, so an offline device has one backoff running and not two.
      if (!status.syncing && status.offline === listening) {
        listening = !status.offline;
        live[listening ? 'connect' : 'stop']();
      }
      onStatus(status);
    },
  });
  const live = new LiveUpdates(
    network,
    () => link.tokens.get(link.session()?.user.id),
    () => worker.wake(),
  );
  let stopWatching = () => {};
  return {
    worker,
    start() {
      stopWatching = network.onChange(() => worker.wake());
      worker.wake();
    },
    stop() {
      stopWatching();
      worker.stop();
      live.stop();
    },
  };
}
