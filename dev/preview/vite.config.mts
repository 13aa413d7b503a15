import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// React Native libraries ship browser variants of their own files, and JSX in .js.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

// A phone gets bytecode. A browser must parse, and does so on several cores only for separate files.
const groups = ['react-dom', 'react-native-web', 'moment'].map(name => ({ name, test: `node_modules/${name}` }));

// A phone has its code and fonts at hand. A browser would ask for each at its first use, and draw no text until then.
const PRELOADS = { '.js': { rel: 'modulepreload' }, '.ttf': { rel: 'preload', as: 'font' } };

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    logLevel: 'error',
    plugins: [
      react(),
      {
        name: 'preload-all',
        transformIndexHtml: (html, { bundle = {} }) =>
          Object.entries(PRELOADS).flatMap(([ending, attrs]) =>
            Object.keys(bundle)
              .filter(file => file.endsWith(ending) && !html.includes(file))
              .map(file => ({
                tag: 'link',
                injectTo: 'head',
                attrs: { ...attrs, crossorigin: true, href: `/${file}` },
              })),
          ),
      },
    ],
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
