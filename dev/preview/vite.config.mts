import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// React Native libraries ship browser variants of their own files, and JSX in .js.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    logLevel: 'error',
    plugins: [
      react(),
      {
        name: 'at-hand-as-on-a-phone',
        apply: 'build',
        transformIndexHtml: (html, { bundle = {} }) => ({
          // A phone starts from bytecode. Chromium does too, from a script's third load, unless it is a module.
          html: html.replace('type="module" crossorigin', 'defer'),
          // A browser would ask for each font at its first use, and draw no text until then.
          tags: Object.keys(bundle)
            .filter(file => file.endsWith('.ttf'))
            .map(file => ({
              tag: 'link',
              injectTo: 'head',
              attrs: { rel: 'preload', as: 'font', crossorigin: true, href: `/${file}` },
            })),
        }),
      },
    ],
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions }, transform: { define } } },
    build: {
      sourcemap: true,
      reportCompressedSize: false,
      cssCodeSplit: false,
      rolldownOptions: { moduleTypes, output: { format: 'iife', codeSplitting: false, charset: 'ascii' } },
    },
  };
});
