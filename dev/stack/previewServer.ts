import type { RequestListener } from 'node:http';
import path from 'node:path';
import type { InlineConfig, PreviewServer, ViteDevServer } from 'vite';

const configFile = path.join(__dirname, '../preview/vite.config.mts');

interface PreviewOptions {
  port: number;
  serverUrl: string;
  /** The preview's own pages, by path. */
  pages: Record<string, RequestListener>;
  /** A folder made by `buildPreview`. Without it the source is served live. */
  builtIn?: string;
}

export async function buildPreview(outDir: string): Promise<void> {
  const vite = await import('vite');
  await vite.build({ configFile, build: { outDir, emptyOutDir: true } });
}

/** Serves the app, with the real server behind /api and a dead end at /cut. */
export async function startPreview({ port, serverUrl, pages, builtIn }: PreviewOptions) {
  function addRoutes({ middlewares, httpServer }: ViteDevServer | PreviewServer): void {
    // Compressing for a browser on the same machine only costs time.
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
    // A phone has its code as bytecode. Chromium keeps what it compiled only of files that it need not ask for again.
    middlewares.use('/assets', (_request, response, next) => {
      response.setHeader('Cache-Control', 'max-age=31536000, immutable');
      next();
    });
    middlewares.use('/cut', request => request.socket.destroy());
    httpServer?.on('upgrade', request => request.url?.startsWith('/cut') && request.socket.destroy());
    Object.entries(pages).forEach(([route, page]) => middlewares.use(route, page));
  }
  const listening = {
    host: 'localhost',
    port,
    strictPort: true,
    proxy: { '/api/': { target: serverUrl, ws: true, rewrite: (url: string) => url.slice('/api'.length) } },
  };
  const config: InlineConfig = {
    configFile,
    plugins: [{ name: 'preview-routes', configureServer: addRoutes, configurePreviewServer: addRoutes }],
    server: listening,
    preview: listening,
    build: { outDir: builtIn },
  };
  const vite = await import('vite');
  const running = builtIn
    ? await vite.preview({ ...config, logLevel: 'silent' })
    : await (await vite.createServer(config)).listen();
  return { url: `http://localhost:${port}`, stop: () => running.close() };
}
