import { SIGNED_OUT } from '@baytill/domain';
import type { Network } from '../devices/basics';
import { keepSocket } from '../services/keepSocket';
import type { SyncLink } from './SyncLink';
import { syncRound } from './syncRound';
import { SyncWorker, type WorkerHooks } from './SyncWorker';

/** A shop's worker. From `start` on, it wakes when the network changes and when the server nudges. */
export function createSync(link: SyncLink, network: Network, hooks: Omit<WorkerHooks, 'round'>) {
  const worker = new SyncWorker({ ...hooks, round: () => syncRound(link) });
  const wake = () => worker.wake();
  const stops = [() => worker.stop()];
  return {
    worker,
    start() {
      const token = () => link.tokens.get(link.session()?.user.id);
      const live = keepSocket(network, {
        path: '/sync/live',
        token,
        onMessage: wake,
        // The round then meets its 401, so a device that the owner signs out locks at once.
        onClose: code => code === SIGNED_OUT && wake(),
        longestWaitMs: 60_000,
      });
      stops.push(live.stop, network.onChange(wake));
      wake();
    },
    stop: () => stops.splice(0).forEach(stop => stop()),
  };
}
