import { test as base, type BrowserContextOptions, expect } from '@playwright/test';
import { dropDatabase } from '../../../dev/stack/database';
import { type Stack, startStack } from '../../../dev/stack/startStack';
import { newDatabaseUrl, newTestShop, type TestShop } from '../../support/testBackend';
import { SIZES, Till } from './Till';

type DeviceOptions = BrowserContextOptions & { size?: keyof typeof SIZES };

interface Fixtures {
  /** An empty shop in dollars, for this test alone. */
  garage: TestShop;
  /** Opens the app on a new device, signed in and synced if given a login. */
  device(login?: { email: string }, options?: DeviceOptions): Promise<Till>;
}

// Chromium itself logs each request that fails, and offline tests make many.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend<Fixtures, { stack: Stack }>({
  stack: [
    async ({}, provide) => {
      const stack = await startStack({ databaseUrl: newDatabaseUrl(), builtIn: process.env.PREVIEW_BUILD });
      await provide(stack);
      await stack.stop();
      await dropDatabase(stack.databaseUrl);
    },
    { scope: 'worker' },
  ],

  garage: async ({ stack }, provide) => provide(await newTestShop(stack)),

  device: async ({ browser, stack }, provide) => {
    const tills: Till[] = [];
    const errors: string[] = [];
    await provide(async (login, { size = 'phone', ...options } = {}) => {
      const page = await (await browser.newContext({ viewport: SIZES[size], ...options })).newPage();
      page.on('pageerror', error => errors.push(String(error.stack)));
      page.on(
        'console',
        message => message.type() === 'error' && !NETWORK_NOISE.test(message.text()) && errors.push(message.text()),
      );
      const till = new Till(page, stack);
      tills.push(till);
      await page.goto(stack.previewUrl);
      if (login) {
        await till.signIn(login.email);
        await till.synced();
      }
      return till;
    });
    await Promise.all(tills.map(till => till.page.context().close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
