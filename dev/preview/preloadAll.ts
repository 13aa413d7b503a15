import path from 'node:path';
import type { Plugin } from 'vite';

const LINKS: Record<string, Record<string, string>> = {
  '.js': { rel: 'modulepreload' },
  '.ttf': { rel: 'preload', as: 'font' },
};

/** A phone has its code and fonts at hand. A browser would ask for each at its first use, and draw no text until then. */
export const preloadAll: Plugin = {
  name: 'preload-all',
  transformIndexHtml: (html, { bundle = {} }) =>
    Object.keys(bundle)
      .filter(file => path.extname(file) in LINKS && !html.includes(file))
      .map(file => ({
        tag: 'link',
        injectTo: 'head',
        attrs: { ...LINKS[path.extname(file)], crossorigin: true, href: `/${file}` },
      })),
};
