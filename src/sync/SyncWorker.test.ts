import { RequestError } from '../services/http';
import { SyncWorker } from './SyncWorker';

function startWorker() {
  const start = Date.now();
  const world = { online: true, roundsAt: [] as number[], onStatus: jest.fn() };
  const worker = new SyncWorker({
    onStatus: world.onStatus,
    onFailure() {},
    async round() {
      world.roundsAt.push((Date.now() - start) / 1000);
      if (!world.online) {
        throw new RequestError('No connection.');
      }
    },
  });
  return Object.assign(world, { worker });
}

const seconds = (count: number) => jest.advanceTimersByTimeAsync(count * 1000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('backs off from 5 seconds to 5 minutes, and new work does not hurry it', async () => {
  const world = Object.assign(startWorker(), { online: false });
  await world.worker.wake();
  world.worker.changed();
  await seconds(915);
  expect(world.roundsAt).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
  expect(world.onStatus).toHaveBeenLastCalledWith({ syncing: false, offline: true });
});

test('a wake cuts the backoff short, and a success starts it again from 5 seconds', async () => {
  const world = Object.assign(startWorker(), { online: false });
  await world.worker.wake();
  await seconds(20);
  world.online = true;
  await world.worker.wake();
  expect(world.onStatus).toHaveBeenLastCalledWith({ syncing: false, offline: false });
  world.online = false;
  await seconds(65);
  expect(world.roundsAt).toEqual([0, 5, 15, 20, 80, 85]);
});

test('wakes during a round make one more round, never a second at once', async () => {
  const ends: (() => void)[] = [];
  const worker = new SyncWorker({ round: () => new Promise(end => ends.push(end)), onStatus() {}, onFailure() {} });
  worker.changed();
  await seconds(1);
  worker.changed();
  worker.changed();
  await seconds(1);
  expect(ends).toHaveLength(1);
  for (const index of [0, 1]) {
    ends[index]!();
    await seconds(1);
  }
  expect(ends).toHaveLength(2);
});

test('does nothing once stopped', async () => {
  const { worker, roundsAt } = startWorker();
  await worker.wake();
  worker.stop();
  await worker.wake();
  await seconds(600);
  expect(roundsAt).toEqual([0]);
});
