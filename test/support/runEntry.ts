import { execFile } from 'node:child_process';
import path from 'node:path';

/** Runs one of the server's entry points to its end, with no settings but those given. */
export const runEntry = (file: string, args: string[], settings: Record<string, string>) =>
  new Promise<{ code: unknown; stdout: string; stderr: string }>(resolve => {
    const env = { ...process.env, DATABASE_URL: '', SMTP_URL: '', MAIL_FROM: '', ...settings };
    execFile(
      process.execPath,
      ['--import', 'tsx', file, ...args],
      { cwd: path.join(__dirname, '../..'), env, maxBuffer: Infinity },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
