import getPort from 'get-port';
import { openDatabase } from '../../server/db/connect';
import { createDatabaseIfMissing } from './database';
import { startMailCatcher } from './mailCatcher';
import { startServerProcess } from './serverProcess';

export interface BackendOptions {
  databaseUrl: string;
  /** Used if it is free. */
  port?: number;
  /** More of the server's environment. */
  settings?: Record<string, string>;
}

/** The real server on a real database, with its mail caught. */
export async function startBackend({ databaseUrl, port: preferred, settings }: BackendOptions) {
  await createDatabaseIfMissing(databaseUrl);
  const db = await openDatabase(databaseUrl);
  const mail = await startMailCatcher();
  const port = await getPort({ port: preferred });
  const launch = (at: number, more?: Record<string, string>, onOutput?: (text: string) => void) =>
    startServerProcess(at, { DATABASE_URL: databaseUrl, SMTP_URL: mail.url, ...settings, ...more }, onOutput);
  let server = await launch(port);

  return {
    databaseUrl,
    db,
    mail,
    serverUrl: server.url,
    stopServer: (signal?: NodeJS.Signals) => server.stop(signal),
    async startServer() {
      server = await launch(port);
    },
    /** One more server on the same database. The caller stops it. */
    startInstance: async (more?: Record<string, string>, onOutput?: (text: string) => void) =>
      launch(await getPort(), more, onOutput),
    async stop() {
      await server.stop();
      await Promise.all([mail.stop(), db.destroy()]);
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
