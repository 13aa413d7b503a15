import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import type { Services } from './http/feature';

/** Does a round after each pause, until the server closes. A long round should heed `stopping`. */
export function doRounds(
  app: FastifyInstance,
  { inBackground }: Services,
  pauseMs: number,
  round: (stopping: AbortSignal) => Promise<void>,
): void {
  const stopping = new AbortController();
  async function goRound() {
    while (await sleep(pauseMs, true, stopping).catch(() => false)) {
      await round(stopping.signal).catch(err => app.log.error({ err }, 'A round of background work failed'));
    }
  }
  inBackground(goRound());
  app.addHook('preClose', async () => stopping.abort());
}
