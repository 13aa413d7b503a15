import { expect } from './fixtures';
import type { Till } from './Till';

/** Types a code and Enter, as a keyboard-style scanner does, with no tap before it. */
export async function scan({ page }: Till, code: string) {
  await expect(page.locator('[aria-label="Barcode scanner"]:focus')).toHaveCount(1);
  await page.keyboard.type(`${code}\n`);
}
