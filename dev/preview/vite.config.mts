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
    plugins: [react()],
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions }, transform: { define } } },
    build: { sourcemap: true, reportCompressedSize: false, rolldownOptions: { moduleTypes } },
  };
});
