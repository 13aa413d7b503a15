import type { Change } from '../records';
import { accountEntries } from './accountEntries';
import { linkEntries } from './linkEntries';
import { receiptEntries } from './receiptEntries';
import { stockEntries } from './stockEntries';
import type { IndexEntry } from './tables';
import { totalEntries } from './totalEntries';

/** Raise this with any change to what records put into indexes: devices then rebuild theirs, and the server its ledgers. */
export const INDEX_VERSION = 1;

/**
 * All that one record contributes to the device's indexes. It depends on that
 * record alone, so the order of arrival cannot matter: a commit takes away the
 * old version's entries and adds the new one's.
 */
export const indexEntries = (change: Change): IndexEntry[] =>
  [linkEntries, receiptEntries, accountEntries, stockEntries, totalEntries].flatMap(entriesOf => entriesOf(change));
