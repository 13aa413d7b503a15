import { readReceipt } from '../../storage/queries/receipts';
import type { StackRoutes } from '../../types/routes';
import { readStored } from './commit';

/** Reads a receipt before its screen opens, which is then drawn once. The screen reports a read that fails. */
export const withReceipt = (params: StackRoutes['Receipt']) =>
  readStored(async read => ({
    ...params,
    asOpened: await readReceipt(read, params.kind, params.id).catch(() => undefined),
  }));
