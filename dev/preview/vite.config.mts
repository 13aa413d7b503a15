import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { preloadAll } from './preloadAll';

// React Native libraries ship browser variants of their own files, and JSX in .js.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

// A phone gets bytecode. A browser must parse, and does so on several cores only for separate files.
const groups = ['react-dom', 'react-native-web', 'moment'].map(name => ({ name, test: `node_modules/${name}` }));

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
