import { setTimeout as sleep } from 'node:timers/promises';
import type { ImportKind, ImportPreview, ImportProgress } from '@baytill/domain';
import Papa from 'papaparse';

/** Imports and exports over HTTP, as the app does. */
export function importExportClient(serverUrl: string, token: string) {
  const headers = { authorization: `Bearer ${token}` };

  async function send(path: string, file?: string | Buffer): Promise<Response> {
    const body = new FormData();
    body.append('file', new Blob([Buffer.from(file ?? '')]), 'sheet');
    const reply = await fetch(serverUrl + path, { headers, ...(file !== undefined && { method: 'POST', body }) });
    return reply.ok ? reply : Promise.reject(new Error(`${reply.status} ${(await reply.json()).message}`));
  }

  const start = async (kind: ImportKind, file: string | Buffer, query = ''): Promise<ImportProgress> =>
    (await send(`/imports?kind=${kind}&${query}`, file)).json();
  const progress = async (id: string): Promise<ImportProgress> => (await send(`/imports/${id}`)).json();
  const download = async (subject: string) => Buffer.from(await (await send(`/export/${subject}`)).arrayBuffer());

  return {
    start,
    progress,
    download,

    preview: async (kind: ImportKind, file: string | Buffer, query = ''): Promise<ImportPreview> =>
      (await send(`/imports/preview?kind=${kind}&${query}`, file)).json(),

    /** Confirms, and waits for the end. */
    async importFile(kind: ImportKind, file: string | Buffer, query = ''): Promise<ImportProgress> {
      let latest = await start(kind, file, query);
      while (latest.state === 'running') {
        await sleep(25);
        latest = await progress(latest.id);
      }
      return latest;
    },

    /** A CSV export's rows, by heading. */
    sheet: async (subject: string) =>
      Papa.parse<Record<string, string>>(String(await download(subject)), { header: true, skipEmptyLines: true }).data,
  };
}
