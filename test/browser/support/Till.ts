import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Result } from 'axe-core';
import type { Stack } from '../../../dev/stack/startStack';

/** The preview's tool bar stands below the app. */
const TOOLS_HEIGHT = 28;

export const SIZES = {
  small: { width: 360, height: 640 + TOOLS_HEIGHT },
  phone: { width: 390, height: 844 + TOOLS_HEIGHT },
  tablet: { width: 1024, height: 768 + TOOLS_HEIGHT },
};

/** `tall` shows what a small phone has to scroll to. */
const PICTURES = { tall: { width: 360, height: 1500 }, ...SIZES };

const picturedDialogs = new Set<string>();

type Name = string | RegExp;

/** One device with the app open, driven by what a person sees. Strings match whole names. */
export class Till {
  clockMoved = false;

  constructor(
    readonly page: Page,
    private readonly stack: Stack,
  ) {}

  button = (name: Name) => this.page.getByRole('button', { name, exact: true });
  field = (name: Name) => this.page.getByRole('textbox', { name, exact: true });
  heading = (name: Name) => this.page.getByRole('heading', { name, exact: true });
  text = (text: Name) => this.page.locator('#app').getByText(text, { exact: true }).filter({ visible: true });

  tap = (name: Name) => this.press(this.button(name));
  tab = (name: string) => this.page.getByRole('tab', { name }).click();
  sees = (text: Name) => expect(this.text(text).first()).toBeVisible();

  /** A label with its value beside it, as in a bill card. */
  seesRow = (label: Name, value: string) =>
    expect(
      this.text(label)
        .locator('..')
        .filter({ has: this.page.getByText(value, { exact: true }) })
        .first(),
    ).toBeVisible();

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) {
      await this.field(label).fill(value);
    }
    // A search draws its results just after the key, and no finger is quicker than that.
    await this.page.evaluate("scheduler.postTask(() => {}, { priority: 'background' })");
  }

  /** Picks from a SelectField. */
  async choose(label: string, option: Name) {
    await this.tap(new RegExp(`^${label}: `));
    await this.tap(option);
  }

  /** Taps in the dialog in front, where the screen behind has a button of the same name. */
  confirm = (name: Name) => this.press(this.page.getByRole('dialog').getByRole('button', { name }));

  /** Answers the Open Shift dialog. */
  async openShift(openingFloat = '50') {
    await this.fill({ 'Opening float': openingFloat });
    await this.tap('Open Shift');
  }

  /** Opens a plate, or the only match, from the Service Desk's search. */
  async lookUp(query: string) {
    await this.home();
    await this.fill({ 'Plate, name or phone': query });
    await this.field('Plate, name or phone').press('Enter');
  }

  /** Goes back until the tabs show. */
  async home() {
    const tabs = this.page.getByRole('tablist');
    await expect(async () => {
      if (!(await tabs.isVisible())) {
        await this.button('Back').click({ timeout: 1000 });
      }
      expect(await tabs.isVisible()).toBe(true);
    }).toPass({ intervals: [50], timeout: 15_000 });
  }

  async signIn(email: string) {
    await this.fill({ 'E-mail': email });
    await this.fill({ Passcode: await this.stack.mail.passcodeAfter(email, () => this.tap('Send passcode')) });
    await this.tap('Sign in');
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  /** `dead` fails every request while the network state still says online. */
  connection = (state: 'online' | 'offline' | 'dead') => this.page.getByLabel('Preview connection').selectOption(state);

  restart = () => this.page.reload();

  /** Puts the device's clock ahead of the real one. */
  moveClock(ms: number) {
    this.clockMoved = true;
    return this.page.clock.setSystemTime(Date.now() + ms);
  }

  /** On a tab screen. */
  badge = () => this.button(/^Sync: /);
  synced = () => expect(this.badge()).toHaveAccessibleName(/^Sync: Synced/, { timeout: 30_000 });

  /** With SCREENSHOTS set, each dialog is looked at before its first tap. */
  private async press(button: Locator) {
    const title =
      process.env.SCREENSHOTS &&
      (await button.evaluate(node => node.closest('[role=dialog]')?.getAttribute('aria-label')));
    const name = title && `dialog-${title.toLowerCase().replace(/[^a-z]+/g, '-')}`;
    if (name && !picturedDialogs.has(name)) {
      picturedDialogs.add(name);
      await this.look(name);
    }
    await button.click();
  }

  /** Checks the screen with axe. With SCREENSHOTS set to a folder, also pictures it there at every size. */
  async look(name: string, sizes: Partial<typeof PICTURES> = PICTURES) {
    // Lets fades and springs end, as half-faded text has the wrong contrast.
    await this.page.waitForTimeout(300);
    if (!(await this.page.evaluate("'axe' in window"))) {
      await this.page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
    }
    const violations = await this.page.evaluate<Result[]>(
      "axe.run('#app', { resultTypes: ['violations'], selectors: false }).then(results => results.violations)",
    );
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect
      .soft(
        serious.map(({ id, nodes }) => `${name}: ${id} ${nodes[0]!.html.slice(0, 200)} ${nodes[0]!.failureSummary}`),
      )
      .toEqual([]);

    const folder = process.env.SCREENSHOTS;
    if (folder) {
      const before = this.page.viewportSize()!;
      for (const [size, viewport] of Object.entries(sizes)) {
        await this.page.setViewportSize(viewport);
        await this.page.waitForTimeout(150);
        await this.page.locator('#app').screenshot({ path: path.join(folder, `${name}.${size}.png`) });
      }
      await this.page.setViewportSize(before);
    }
  }
}
