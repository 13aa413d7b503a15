import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export interface ServerProcess {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the production entry point in a process of its own, and waits until it answers. */
export async function startServerProcess(
  port: number,
  settings: Record<string, string>,
  onOutput?: (text: string) => void,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: path.join(__dirname, '../..'),
    env: {
      LOG_LEVEL: 'warn',
      ...process.env,
      MAIL_FROM: 'Baytill <no-reply@baytill.test>',
      PORT: String(port),
      ...settings,
    },
    stdio: onOutput ? 'pipe' : ['ignore', 'inherit', 'inherit'],
  });
  [child.stdout, child.stderr].forEach(stream => stream?.on('data', chunk => onOutput?.(String(chunk))));
  const exited = once(child, 'close');
  const url = `http://127.0.0.1:${port}`;
  const patience = AbortSignal.timeout(60_000);
  while (
    !(await fetch(`${url}/health`).then(
      response => response.ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null || patience.aborted) {
      child.kill();
      throw new Error('The server did not start.');
    }
    await sleep(50);
  }
  return {
    url,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}
