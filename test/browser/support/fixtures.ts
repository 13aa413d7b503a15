import { test as base, expect } from '@playwright/test';
import { dropDatabase } from '../../../dev/stack/database';
import { type Stack, startStack } from '../../../dev/stack/startStack';
import { newDatabaseUrl, newTestShop, type TestShop } from '../../support/testBackend';
import { pagePool } from './pagePool';
import { SIZES, Till } from './Till';

interface Fixtures {
  /** An empty shop in dollars, for this test alone. */
  garage: TestShop;
  /** Opens the app on a new device, signed in and synced if given a login. */
  device(login?: { email: string }, options?: { size?: keyof typeof SIZES }): Promise<Till>;
}

// Chromium itself logs each request that fails, and offline tests make many.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend<Fixtures, { stack: Stack; pages: ReturnType<typeof pagePool> }>({
  stack: [
    async ({}, provide) => {
      const stack = await startStack({ databaseUrl: newDatabaseUrl(), builtIn: process.env.PREVIEW_BUILD });
      await provide(stack);
      await stack.stop();
      await dropDatabase(stack.databaseUrl);
    },
    { scope: 'worker' },
  ],

  pages: [({ browser, stack }, provide) => provide(pagePool(browser, stack.previewUrl)), { scope: 'worker' }],

  garage: async ({ stack }, provide) => provide(await newTestShop(stack)),

  device: async ({ pages, stack }, provide) => {
    const tills: Till[] = [];
    const errors: string[] = [];
    await provide(async (login, { size = 'phone' } = {}) => {
      const page = await pages.open();
      await page.setViewportSize(SIZES[size]);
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
    // Playwright cannot give a profile its real clock back.
    await Promise.all(
      tills.map(({ page, clockMoved }) => (clockMoved ? page.context().close() : pages.giveBack(page))),
    );
    expect(errors).toEqual([]);
  },
});

export { expect };
