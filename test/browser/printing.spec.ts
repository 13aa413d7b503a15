import { startTcpPrinter, type TcpPrinter } from '../../dev/stack/tcpPrinter';
import { expect, test as base } from './support/fixtures';
import type { Till } from './support/Till';

const test = base.extend<{ printer: TcpPrinter; till: Till }>({
  printer: async ({}, provide) => {
    const printer = await startTcpPrinter();
    await provide(printer);
    await printer.stop();
  },
  /** A cashier's tablet, with the printer typed into Settings but not yet saved. */
  till: async ({ device, garage, printer }, provide) => {
    await garage.seed(script =>
      script.add('Item', { name: 'Масло моторное', type: 'part', price: 1200, modifierGroupIds: [] }),
    );
    const till = await device(garage.staff.cashier, { size: 'tablet' });
    await till.connection('offline');
    await till.tab('Settings');
    await till.tap(/^Printer/);
    await till.fill({ 'IP address': printer.host, Port: String(printer.port) });
    await provide(till);
  },
});

async function sellForCash(till: Till) {
  await till.tab('Counter');
  await till.tap(/^Масло моторное/);
  await till.tap('Charge $12.00');
  await till.openShift();
  await till.tap('$20');
  await till.tap(/^Take cash/);
}

test('acceptance 11: a wrong printer address gives "Printer offline", and Reprint remains', async ({
  till,
  printer,
}) => {
  await printer.stop();
  await till.page.getByRole('switch', { name: 'Print the receipt' }).click();
  await till.page.getByRole('switch', { name: 'Open the drawer for cash' }).click();
  await till.tap('Save');
  await sellForCash(till);
  await till.tap('Print');
  await till.sees('Printer offline');
  await expect(till.button('Reprint')).toBeEnabled();
});

test('a cash sale prints and opens the drawer, and a reprint is a copy that does not', async ({ till, printer }) => {
  const sheets = () => printer.papers.map(({ lines }) => lines.map(line => line.text).join('\n'));
  await till.tap('58 mm');
  await till.look('printer');
  await till.tap('Test print');
  await till.sees('Test page printed');
  expect(sheets()[0]).toContain('Müller, Масло, €');
  await till.tap('Save');

  await sellForCash(till);
  await till.sees('Change due');
  await till.look('receipt-fresh');
  await till.tap('Reprint');
  await till.sees('Printed');
  const [, original, copy] = sheets();
  const squeezed = (text: string) => text.replace(/\s|-{32}/g, '');
  expect(squeezed(original)).toBe(squeezed(await till.page.getByTestId('slip').innerText()));
  expect(original).toContain('Масло моторное            $12.00');
  expect(squeezed(copy)).toBe(`COPY${squeezed(original)}`);
  expect(printer.papers.map(paper => paper.drawerOpened)).toEqual([false, true, false]);
});

test('a printer that drops the job or stays silent is offline, and holds up no sale', async ({ till, printer }) => {
  await till.tap('Save');
  printer.state = 'dropping';
  await sellForCash(till);
  await till.sees('Printer offline');

  printer.state = 'ready';
  await till.tap('Reprint');
  await till.sees('Printed');
  expect(printer.papers.map(({ lines }) => lines[0].text.trim())).toEqual(['New Garage']);

  printer.state = 'silent';
  await till.tap('Reprint');
  await till.tap('New sale');
  await till.tap(/^Масло моторное/);
  await expect(till.button('Charge $12.00')).toBeEnabled();
  await till.sees('Printer offline');
});

test('the test print finds a printer that prints without answering, which can be forgotten', async ({
  till,
  printer,
}) => {
  printer.state = 'silent';
  await till.tap('Test print');
  await till.sees('Printer offline');
  await till.look('printer-unanswered');
  await till.page.getByRole('switch', { name: 'It prints without answering' }).click();
  await till.tap('Save');
  await sellForCash(till);
  await till.tap('Reprint');
  await till.sees('Sent to the printer');
  expect(printer.papers).toHaveLength(3);

  await till.tap('New sale');
  await till.tab('Settings');
  await till.tap(/^Printer/);
  await till.tap('Forget this printer');
  await till.tap('Forget');
  await expect(till.field('IP address')).toHaveValue('');
  await expect(till.button('Forget this printer')).toBeHidden();
});
