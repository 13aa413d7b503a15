// First, so that every schema is compiled: each record of each push is checked against one.
import 'zod/compile';
import { buildServer } from './buildServer';
import { readConfig } from './config';
import { exitWith } from './exitWith';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const app = await buildServer(config);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => app.close().catch(exitWith));
  }
  await app.listen({ host: config.HOST, port: config.PORT });
}

main().catch(exitWith);
