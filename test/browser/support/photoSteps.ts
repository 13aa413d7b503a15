import { expect } from './fixtures';
import type { Till } from './Till';

type Stage = 'at check-in' | 'on completion';

export const thumbnail = (till: Till, stage: Stage = 'at check-in', place = 1) =>
  till.button(new RegExp(`^Photo ${place} ${stage}`));

/** The picture itself has been drawn, not just its frame. */
export const seesPhoto = (...which: Parameters<typeof thumbnail>) =>
  expect(thumbnail(...which).locator('img')).not.toHaveJSProperty('naturalWidth', 0, { timeout: 20_000 });

/** On a work order, or on Check In. */
export async function takePhoto(till: Till, stage: Stage = 'at check-in', place = 1) {
  await till.tap(`Take a photo ${stage}`);
  await seesPhoto(till, stage, place);
}
