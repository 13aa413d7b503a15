import { exitWith } from '../server/exitWith';
import { seedShops } from './seed/seedShops';
import { devDatabaseUrl } from './stack/database';
import { passcodeIn } from './stack/mailCatcher';
import { startStack } from './stack/startStack';

const say = (...lines: string[]) => process.stdout.write(`${lines.join('\n')}\n`);

async function main(): Promise<void> {
  const stack = await startStack({ databaseUrl: devDatabaseUrl(), port: 4000, previewPort: 5173, printerPort: 9100 });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => stack.stop().finally(() => process.exit(0)));
  }
  const logins = await seedShops(stack.db);
  say(
    '',
    `Baytill     ${stack.previewUrl}`,
    `Mail        ${stack.previewUrl}/mail`,
    `Printer     ${stack.previewUrl}/printer (in Settings, enter ${stack.printer.host} and port ${stack.printer.port})`,
    `Server      ${stack.serverUrl}`,
    '',
    'Test logins. Passcodes appear here and on the mail page.',
    ...logins,
    '',
  );
  stack.mail.arrivals.on('mail', mail => say(`Mail to ${mail.to}: ${passcodeIn(mail) ?? mail.subject}`));
}

main().catch(exitWith);
