import getPort from 'get-port';
import { mailPage } from './mailPage';
import { startPreview } from './previewServer';
import { type BackendOptions, startBackend } from './startBackend';

/** All that `npm run dev` and the browser tests run: the backend, and the preview in front of it. */
export async function startStack({
  previewPort,
  builtIn,
  ...options
}: BackendOptions & { previewPort?: number; builtIn?: string }) {
  const port = await getPort({ port: previewPort });
  const backend = await startBackend(options);
  const preview = await startPreview({
    port,
    builtIn,
    serverUrl: backend.serverUrl,
    pages: { '/mail': mailPage(backend.mail) },
  });
  return {
    ...backend,
    previewUrl: preview.url,
    async stop() {
      await preview.stop();
      await backend.stop();
    },
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
