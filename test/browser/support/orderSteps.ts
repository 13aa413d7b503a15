import { expect } from './fixtures';
import type { Till } from './Till';

export const seesStatus = (till: Till, status: string) =>
  expect(till.page.getByRole('progressbar', { name: `Status: ${status}` })).toBeVisible();

/** Adds a catalogue item or a package to the order that is open. */
export async function addLine(till: Till, name: string, quantity?: string) {
  const row = new RegExp(`^${name}`);
  await till.tap('Add a line');
  await till.tap(row);
  await expect(till.page.getByRole('dialog')).toHaveCount(0);
  if (quantity) {
    await till.tap(row);
    await till.fill({ Quantity: quantity });
    await till.tap('Save');
  }
}

export async function fromMenu(till: Till, action: string) {
  await till.tap('More');
  await till.tap(action);
}

export async function takeDeposit(till: Till, amount: string) {
  await fromMenu(till, 'Take a deposit');
  await till.openShift();
  await till.fill({ 'Cash received': amount });
  await till.tap(/^Take cash/);
  await till.tap('Done');
  await till.seesRow('Deposit held', `$${amount}`);
}
