import { defineConfig } from '@playwright/test';
import { chromiumLaunch } from './dev/stack/chromium';

const chromium = chromiumLaunch();
// No page lives long enough to repay the optimising compilers, or frequent garbage collection.
chromium.args.push('--js-flags=--no-turbofan --no-maglev --single-threaded-gc --min-semi-space-size=32');
// A profile's pages then share compiled code.
chromium.args.push('--process-per-site');

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/buildOnce.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Journeys mostly wait, so four suit two cores. Many more would use up PostgreSQL's connections.
  workers: 4,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: { actionTimeout: 15_000, screenshot: 'only-on-failure', launchOptions: chromium },
});
