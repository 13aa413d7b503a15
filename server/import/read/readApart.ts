import { RuleError } from '@baytill/domain';
import type { ReaderMessage } from './readerProcess';
import { borrowReader, returnReader } from './readers';
import type { Reading, ReadRequest } from './readImport';

const MOST_MS = 60_000;
const TOO_HEAVY = 'This file takes too long or too much memory to read. Copy its rows into a new sheet, or split it.';

/**
 * Reads a file in a process of its own. A large one takes seconds, which sales must not wait for,
 * and a workbook with a stray cell in its far corner takes more memory than the server has.
 */
export const readApart = (request: ReadRequest) =>
  new Promise<Reading>((resolve, reject) => {
    const reader = borrowReader();
    const patience = setTimeout(() => reader.kill(), MOST_MS);
    const reading: Partial<Reading> = {};
    const lists: Pick<Reading, 'items' | 'customers' | 'problems' | 'skipped'> = {
      items: [],
      customers: [],
      problems: [],
      skipped: [],
    };
    let complaint = '';
    const hear = (text: Buffer) => (complaint += text);

    function ended(_code: unknown, signal: string | null) {
      clearTimeout(patience);
      reject(signal ? new RuleError(TOO_HEAVY) : new Error(`The file reader failed. ${complaint}`));
    }

    function take(message: ReaderMessage) {
      if ('part' in message) {
        Object.assign(reading, message.part);
        return Object.entries<unknown[]>(lists).forEach(([name, list]) =>
          list.push(...(message.part[name as keyof typeof lists] ?? [])),
        );
      }
      clearTimeout(patience);
      reader.stderr!.off('data', hear);
      returnReader(reader.off('message', take).off('error', reject).off('close', ended));
      return 'refusal' in message
        ? reject(new RuleError(message.refusal))
        : resolve({ ...reading, ...lists } as Reading);
    }

    reader.on('message', take).on('error', reject).on('close', ended);
    reader.stderr!.on('data', hear);
    reader.send(request);
  });
