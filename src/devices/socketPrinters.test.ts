import { connect } from 'node:net';
import { startTcpPrinter, type TcpPrinter } from '../../dev/stack/tcpPrinter';
import { PrinterUnanswered } from './ReceiptPrinter';
import { socketPrinters } from './socketPrinters';

let listener: TcpPrinter;
beforeEach(async () => {
  listener = await startTcpPrinter();
});
afterEach(() => listener.stop());

const job = (text: string) => Buffer.from(`${text}\n`);
const printed = () => listener.papers.map(paper => paper.lines[0].text);

function newPrinter(patience?: number) {
  const sockets = [];
  const openBefore: number[] = [];
  const printer = socketPrinters(address => {
    openBefore.push(sockets.filter(socket => !socket.destroyed).length);
    sockets.push(connect(address));
    return sockets.at(-1);
  }, patience)(listener);
  return { print: printer.print, openBefore };
}

test('jobs print in order, each on a connection of its own', async () => {
  const { print, openBefore } = newPrinter();
  await Promise.all(['one', 'two', 'three'].map(text => print(job(text))));
  expect(printed()).toEqual(['one', 'two', 'three']);
  expect(openBefore).toEqual([0, 0, 0]);
});

test('a job of many packets arrives whole', async () => {
  await newPrinter().print(job('a line of a very long invoice\n'.repeat(5000)));
  expect(listener.papers[0].lines).toHaveLength(5000);
});

test('a refused connection is offline', async () => {
  await listener.stop();
  await expect(newPrinter().print(job('lost'))).rejects.toThrow(/^Printer offline$/);
});

test.each([
  ['dropping', 'Printer offline'],
  ['outOfPaper', 'Printer offline: it is out of paper'],
  ['coverOpen', 'Printer offline: its cover is open'],
] as const)('a printer that is %s prints nothing, and prints once when it is back', async (state, message) => {
  const { print } = newPrinter();
  listener.state = state;
  await expect(print(job('first try'))).rejects.toEqual(new Error(message));
  listener.state = 'ready';
  await print(job('second try'));
  expect(printed()).toEqual(['second try']);
});

test('a silent printer is offline, and the jobs behind do not wait for it again', async () => {
  const { print, openBefore } = newPrinter(200);
  listener.state = 'silent';
  const outcomes = await Promise.all(
    ['one', 'two', 'three'].map(text => print(job(text)).catch(error => error.message)),
  );
  expect(outcomes).toEqual(Array(3).fill('Printer offline'));
  expect(openBefore).toHaveLength(1);
});

test('a printer known to be mute is believed, unless it drops the job or is off', async () => {
  const { print } = newPrinter(2000);
  listener.state = 'silent';
  await expect(print(job('test page'))).rejects.toThrow(PrinterUnanswered);
  await print(job('receipt'), { mute: true });
  expect(printed()).toEqual(['test page', 'receipt']);

  listener.state = 'dropping';
  await expect(print(job('dropped'), { mute: true })).rejects.toThrow('Printer offline');
  await listener.stop();
  await expect(print(job('refused'), { mute: true })).rejects.toThrow('Printer offline');
});
