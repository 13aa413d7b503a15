import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// React Native libraries ship browser variants of their own files, and JSX in .js.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

// A phone gets bytecode. A browser must parse, and does so on several cores only for separate files.
const groups = ['react-dom', 'react-native-web', 'moment'].map(name => ({ name, test: `node_modules/${name}` }));

const LINKS: Record<string, Record<string, string>> = {
  '.js': { rel: 'modulepreload' },
  '.ttf': { rel: 'preload', as: 'font' },
};

/** A phone has its code and fonts at hand. A browser would ask for each at its first use, and draw no text until then. */
const preloadAll: Plugin = {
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

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    logLevel: 'error',
    plugins: [react(), preloadAll],
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions }, transform: { define } } },
    build: {
      sourcemap: true,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes, output: { codeSplitting: { groups } } },
    },
  };
});
