import getPort from 'get-port';
import { mailPage } from './mailPage';
import { startPreview } from './previewServer';
import { paperPage, printBridge } from './printerPages';
import { type BackendOptions, startBackend } from './startBackend';
import { startTcpPrinter } from './tcpPrinter';

/** All that `npm run dev` and the browser tests run: the backend, a printer, and the preview in front of them. */
export async function startStack({
  previewPort,
  printerPort,
  builtIn,
  ...options
}: BackendOptions & { previewPort?: number; printerPort?: number; builtIn?: string }) {
  const port = await getPort({ port: previewPort });
  const backend = await startBackend({
    ...options,
    settings: { PASSKEY_DOMAIN: 'localhost', CORS_ORIGINS: `http://localhost:${port}`, ...options.settings },
  });
  const printer = await startTcpPrinter(await getPort({ port: printerPort }));
  const preview = await startPreview({
    port,
    builtIn,
    serverUrl: backend.serverUrl,
    pages: { '/mail': mailPage(backend.mail), '/printer': paperPage(printer), '/print-bridge': printBridge() },
  });
  return {
    ...backend,
    printer,
    previewUrl: preview.url,
    async stop() {
      await preview.stop();
      await Promise.all([printer.stop(), backend.stop()]);
    },
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
