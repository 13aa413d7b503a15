import { batchesOf, RuleError } from '@baytill/domain';
import { type Reading, readImport, type ReadRequest } from './readImport';

export type ReaderMessage = { refusal: string } | { part: Partial<Reading> } | { done: true };

const PART_ROWS = 1000;

const send = (message: ReaderMessage) => new Promise(sent => process.send!(message, sent));

/** Long lists go back in parts, so that taking one in does not hold the server up either. */
async function answer(request: ReadRequest): Promise<void> {
  const { items, customers, problems, skipped, ...summary } = await readImport(request);
  await send({ part: summary });
  for (const [name, list] of Object.entries({ items, customers, problems, skipped })) {
    for (const rows of batchesOf<unknown>(list, PART_ROWS)) {
      await send({ part: { [name]: rows } });
    }
  }
  await send({ done: true });
}

process.on('message', (request: ReadRequest) =>
  answer(request).catch(error =>
    error instanceof RuleError ? send({ refusal: error.message }) : Promise.reject(error),
  ),
);
