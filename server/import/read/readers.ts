import { type ChildProcess, fork } from 'node:child_process';
import type { Socket } from 'node:net';
import path from 'node:path';

/** A file is read for each preview and again for Confirm, and starting a process takes longer than most readings. */
const KEPT_MS = 60_000;

let spare: { reader: ChildProcess; expiry: NodeJS.Timeout } | undefined;

function startReader(): ChildProcess {
  const reader = fork(path.join(__dirname, 'readerProcess.ts'), {
    cwd: __dirname,
    execArgv: ['--require', 'tsx/cjs', '--max-old-space-size=768'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  // It must not keep the server from stopping. It ends by itself once the server has gone.
  [reader, reader.channel, reader.stderr as Socket | null].forEach(handle => handle?.unref());
  return reader;
}

/** A process that no one else is using. */
export function borrowReader(): ChildProcess {
  const { reader, expiry } = spare ?? {};
  clearTimeout(expiry);
  spare = undefined;
  return reader?.connected && !reader.killed ? reader : startReader();
}

export function returnReader(reader: ChildProcess): void {
  spare?.reader.kill();
  spare = { reader, expiry: setTimeout(() => reader.kill(), KEPT_MS).unref() };
}
