import path from 'node:path';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

import tsconfig from '../../tsconfig.json' with { type: 'json' };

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

/** Runs the worklets Babel plugin, without which gestures and animations lose their closures. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /['"]worklet['"]|react-native-reanimated/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: rootDirectory,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: JSON.stringify(result?.map) };
    },
  },
};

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
