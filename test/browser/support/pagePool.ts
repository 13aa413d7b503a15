import type { Browser, Page } from '@playwright/test';

/**
 * Gives each device an empty browser profile, and uses those of earlier journeys again. A profile's first page
 * stays open, which keeps the app's compiled code: starting a profile and compiling take a fifth of a journey.
 */
export function pagePool(browser: Browser, origin: string) {
  const spare: Page[] = [];

  async function newProfile(): Promise<Page> {
    const keeper = await (await browser.newContext()).newPage();
    await keeper.route(origin, route => route.fulfill({ contentType: 'text/html' }), { times: 1 });
    await keeper.goto(origin);
    return keeper;
  }

  return {
    open: async () => (spare.pop() ?? (await newProfile())).context().newPage(),
    async giveBack(page: Page) {
      const [keeper, ...used] = page.context().pages();
      await Promise.all(used.map(each => each.close()));
      const tools = await keeper!.context().newCDPSession(keeper!);
      await tools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb,local_storage,file_systems' });
      await tools.detach();
      spare.push(keeper!);
    },
  };
}
