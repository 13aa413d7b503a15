import { fork } from 'node:child_process';
import path from 'node:path';
import { RuleError } from '@baytill/domain';
import type { ReaderMessage } from './readerProcess';
import type { Reading, ReadRequest } from './readImport';

const TOO_HEAVY = 'This file takes too long or too much memory to read. Copy its rows into a new sheet, or split it.';

/**
 * Reads a file in a process of its own. A large one takes seconds, which sales must not wait for,
 * and a workbook with a stray cell in its far corner takes more memory than the server has.
 */
export const readApart = (request: ReadRequest) =>
  new Promise<Reading>((resolve, reject) => {
    const reading: Partial<Reading> = {};
    const lists: Pick<Reading, 'items' | 'customers' | 'problems' | 'skipped'> = {
      items: [],
      customers: [],
      problems: [],
      skipped: [],
    };

    function take(message: ReaderMessage) {
      if ('refusal' in message) {
        reject(new RuleError(message.refusal));
      } else if ('done' in message) {
        resolve({ ...reading, ...lists } as Reading);
      } else {
        Object.assign(reading, message.part);
        Object.entries<unknown[]>(lists).forEach(([name, list]) =>
          list.push(...(message.part[name as keyof typeof lists] ?? [])),
        );
      }
    }

    const reader = fork(path.join(__dirname, 'readerProcess.ts'), {
      cwd: __dirname,
      execArgv: ['--require', 'tsx/cjs', '--max-old-space-size=768'],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
      timeout: 60_000,
    });
    let complaint = '';
    reader.stderr!.on('data', text => (complaint += text));
    reader
      .on('message', take)
      .on('error', reject)
      .on('close', (_, signal) =>
        reject(signal ? new RuleError(TOO_HEAVY) : new Error(`The file reader failed. ${complaint}`)),
      )
      .send(request);
  });
