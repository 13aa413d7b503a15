import { randomBytes } from 'node:crypto';
import { type Account, isObviousPin, pinWaitSeconds } from '@baytill/domain';
import { PinVault } from './PinVault';
import { TokenVault } from './TokenVault';

const [dana, priya] = ['dana', 'priya'].map(id => ({ id }) as Account);

let secret: string | null;
const keychain = {
  read: async () => secret,
  async write(next: string) {
    secret = next;
  },
};

async function startApp() {
  const tokens = new TokenVault(keychain);
  await tokens.load();
  return { tokens, pins: new PinVault(tokens, randomBytes) };
}

const guess = (pins: PinVault, count: number) =>
  Promise.all(Array.from({ length: count }, (_, index) => pins.check(dana.id, String(7000 + index))));

beforeEach(async () => {
  jest.useFakeTimers();
  secret = null;
  const { tokens, pins } = await startApp();
  for (const person of [dana, priya]) {
    await pins.set(person, '2580');
    await tokens.set(person.id, 'token');
  }
});
afterEach(() => jest.useRealTimers());

test('the keychain holds no PIN, and the same PIN hashes differently for two people', () => {
  const holders = JSON.parse(JSON.parse(secret).pins);
  expect(Object.values(holders.dana)).not.toContain('2580');
  expect(holders.dana.hash).not.toBe(holders.priya.hash);
});

test('a right PIN clears the wrong tries before it', async () => {
  const { pins } = await startApp();
  expect(await guess(pins, 4)).not.toContain(true);
  expect(await pins.check(dana.id, '2580')).toBe(true);
  await guess(pins, 4);
  expect(pins.secondsToWait(dana.id)).toBe(0);
});

test('the wait outlasts a restart and a change of clock, and holds up nobody else', async () => {
  await guess((await startApp()).pins, 50);
  jest.setSystemTime(Date.now() + 86_400_000);
  const { pins } = await startApp();
  jest.setSystemTime(Date.now() + 86_400_000);
  expect(pins.secondsToWait(dana.id)).toBe(30);
  expect(await pins.check(dana.id, '2580')).toBe(false);
  expect(await pins.check(priya.id, '2580')).toBe(true);

  jest.advanceTimersByTime(30_000);
  await guess(pins, 1);
  expect(pins.secondsToWait(dana.id)).toBe(60);
  jest.advanceTimersByTime(60_000);
  expect(await pins.check(dana.id, '2580')).toBe(true);
  expect(pinWaitSeconds(5000)).toBe(3600);
});

test('a try that cannot be counted gets no answer', async () => {
  const { pins } = await startApp();
  jest.spyOn(keychain, 'write').mockRejectedValueOnce(new Error('Disk full'));
  await expect(pins.check(dana.id, '2580')).rejects.toThrow('Disk full');
});

test('a PIN without a session opens nothing', async () => {
  const { tokens, pins } = await startApp();
  await tokens.set(dana.id, undefined);
  expect(pins.people()).toEqual([priya]);
});

test('repeats and runs are too easy', () => {
  expect(['0000', '1234', '7890', '4321', '2580', '1123'].filter(isObviousPin)).toEqual([
    '0000',
    '1234',
    '7890',
    '4321',
  ]);
});
