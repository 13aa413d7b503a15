import { loadAccountsCommand } from '../accounts/loadAccountsCommand';
import { exitWith } from '../exitWith';
import { checkImportCommand } from '../import/checkImportCommand';
import { createShopCommand } from '../shops/createShopCommand';
import type { AdminCommand } from './adminCommand';
import { afterRestoreCommand } from './afterRestore';

const COMMANDS = new Map<string, AdminCommand>([
  ['create-shop', createShopCommand],
  ['load-accounts', loadAccountsCommand],
  ['check-import', checkImportCommand],
  ['after-restore', afterRestoreCommand],
]);

async function main([name = '', ...args]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command) {
    throw new Error(
      ['Usage:', ...[...COMMANDS].map(([known, { usage }]) => `  npm run admin -- ${known} ${usage}`)].join('\n'),
    );
  }
  process.stdout.write(`${JSON.stringify(await command.run(args), null, 2)}\n`);
}

main(process.argv.slice(2)).catch(exitWith);
