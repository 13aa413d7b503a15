import { setTimeout as sleep } from 'node:timers/promises';

/** Looks again until there is something to see, and gives it. */
export async function until<T>(look: () => Promise<T>, signal = AbortSignal.timeout(30_000)): Promise<T> {
  return (await look()) || sleep(50, null, { signal }).then(() => until(look, signal));
}
