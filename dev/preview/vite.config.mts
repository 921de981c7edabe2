import path from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import tsconfig from '../../tsconfig.json' with { type: 'json' };
import { createWorkletsPlugin } from './workletsPlugin.mts';

const rootDirectory = path.resolve(import.meta.dirname, '../..');

// Libraries publish their browser implementations as `.web.*` files.
const extensions = ['.mjs', '.js', '.ts', '.jsx', '.tsx']
  .flatMap(extension => [`.web${extension}`, extension])
  .sort((first, second) => second.length - first.length)
  .concat('.json');

const sourceAliases = Object.entries(tsconfig.compilerOptions.paths).map(
  ([pattern, [directory = '']]) => ({
    find: pattern.replace('/*', ''),
    replacement: path.join(rootDirectory, directory.replace('/*', '')),
  }),
);

const workletsPlugin = createWorkletsPlugin(path.join(rootDirectory, '.data/worklets'));

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(rootDirectory, '.data/vite'),
  logLevel: 'warn',
  clearScreen: false,
  plugins: [workletsPlugin, react()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }, ...sourceAliases],
  },
  server: { warmup: { clientFiles: ['./main.tsx', './phone/launchPhone.tsx'] } },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] },
  },
  build: {
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
}));
