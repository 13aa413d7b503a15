import pLimit from 'p-limit';
import {
  PRINTER_OFFLINE,
  type PrinterAddress,
  PrinterUnanswered,
  type PrintOptions,
  type ReceiptPrinter,
} from './ReceiptPrinter';

/** What a phone's TCP socket and Node's have in common. */
interface Socket {
  on(event: 'connect' | 'error' | 'end' | 'close', listener: () => void): unknown;
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  write(bytes: Uint8Array, encoding?: undefined, onWritten?: (error?: Error | null) => void): unknown;
  destroy(): unknown;
}

/** Leaves time to tell the user within five seconds. */
export const PRINTER_PATIENCE_MS = 4000;

/** Asks an ESC/POS printer why it is offline. It answers with one byte as soon as it reads this. */
const ASK_STATUS = Uint8Array.of(0x10, 0x04, 0x02);

/* eslint-disable no-bitwise -- The answer is a set of flags, four of them fixed. */
const isAnswer = (byte: number) => (byte & 0x93) === 0x12;
const troubleIn = (answer: number) =>
  (answer & 0x04 && 'its cover is open') ||
  (answer & 0x20 && 'it is out of paper') ||
  (answer & 0x40 && 'it has a fault');
/* eslint-enable no-bitwise */

/**
 * Asks for the status before the job, as a printer with no paper would keep the job
 * and print it twice. Asks again after it, as only that answer shows that all of it arrived.
 */
function deliver(socket: Socket, bytes: Uint8Array, { mute }: PrintOptions, patience: number): Promise<void> {
  return new Promise((resolve, reject) => {
    let [answers, sent, written, ended] = [0, false, false, false];
    let deadline = setTimeout(() => (written ? end(new PrinterUnanswered()) : fail()), patience);
    let grace: ReturnType<typeof setTimeout> | undefined;

    function end(error?: Error) {
      ended = true;
      clearTimeout(deadline);
      clearTimeout(grace);
      socket.destroy();
      return error ? reject(error) : resolve();
    }

    function fail() {
      end(new Error(PRINTER_OFFLINE));
    }

    function allowTimeToPrint() {
      clearTimeout(deadline);
      // A long job is read only as fast as it prints: a millisecond a byte on a slow printer.
      deadline = setTimeout(fail, Math.max(patience, bytes.length));
    }

    function jobWritten(error?: Error | null) {
      written = !error;
      if (written && mute && !ended) {
        // Time for a dropped connection to show.
        grace = setTimeout(() => end(), patience / 4);
      }
    }

    function sendJob() {
      if (!sent && !ended) {
        sent = true;
        socket.write(Uint8Array.from([...bytes, ...ASK_STATUS]), undefined, jobWritten);
      }
    }

    function takeAnswer(answer: number) {
      const trouble = troubleIn(answer);
      if (trouble) {
        end(new Error(`${PRINTER_OFFLINE}: ${trouble}`));
      } else if (++answers > 1 || mute) {
        end();
      } else if (!ended) {
        allowTimeToPrint();
        sendJob();
      }
    }

    socket.on('error', fail);
    socket.on('end', fail);
    socket.on('close', fail);
    socket.on('data', data => [...(data as Uint8Array)].filter(isAnswer).forEach(takeAnswer));
    socket.on('connect', () => {
      if (mute && !ended) {
        allowTimeToPrint();
        sendJob();
      } else if (!ended) {
        socket.write(ASK_STATUS);
        // A printer that never answers may still print.
        grace = setTimeout(sendJob, patience / 4);
      }
    });
  });
}

/** Printers over TCP, by address. Each takes one connection at a time, so its jobs wait in turn. */
export function socketPrinters(connect: (address: PrinterAddress) => Socket, patience = PRINTER_PATIENCE_MS) {
  const printers: Record<string, ReceiptPrinter> = {};

  function newPrinter(address: PrinterAddress): ReceiptPrinter {
    const inTurn = pLimit(1);
    let lastFailure: unknown;
    return {
      print(bytes, options = {}) {
        const known = lastFailure;
        return inTurn(async () => {
          // Jobs behind one that failed fail with it, so that nobody waits twice for the same news.
          if (lastFailure !== known) {
            throw lastFailure;
          }
          await deliver(connect(address), bytes, options, patience).catch(error => {
            lastFailure = error;
            throw error;
          });
        });
      },
    };
  }

  return ({ host, port }: PrinterAddress) => (printers[`${host}:${port}`] ??= newPrinter({ host, port }));
}
