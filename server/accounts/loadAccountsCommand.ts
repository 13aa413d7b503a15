import { z } from 'zod';
import { type AdminCommand, readFlags, withDatabase } from '../admin/adminCommand';
import { loadAccounts } from './loadAccounts';
import { readAccounts } from './readAccounts';
import { readTable } from './readTable';

export const loadAccountsCommand: AdminCommand = {
  usage: 'FILE [--encoding windows-1252]',
  async run(args) {
    const { flags, positionals } = readFlags(args, z.object({ encoding: z.string().optional() }), true);
    if (positionals.length !== 1) {
      throw new Error('Name one CSV or .xlsx file.');
    }
    const accounts = readAccounts(await readTable(positionals[0]!, flags.encoding));
    return withDatabase(db => loadAccounts(db, accounts));
  },
};
