import { z } from 'zod';
import { type AdminCommand, readFlags, withDatabase } from '../admin/adminCommand';
import { readSheetFile } from '../sheets/readTable';
import { loadAccounts } from './loadAccounts';
import { readAccounts } from './readAccounts';

export const loadAccountsCommand: AdminCommand = {
  usage: 'FILE [--encoding windows-1252]',
  async run(args) {
    const { flags, positionals } = readFlags(args, z.object({ encoding: z.string().optional() }), true);
    if (positionals.length !== 1) {
      throw new Error('Name one CSV or .xlsx file.');
    }
    const accounts = await readAccounts(await readSheetFile(positionals[0]!), flags.encoding);
    return withDatabase(db => loadAccounts(db, accounts));
  },
};
