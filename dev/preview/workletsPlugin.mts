import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { transformSync } from '@babel/core';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

function transformWorklets(code: string, filename: string): string {
  const result = transformSync(code, {
    filename,
    babelrc: false,
    configFile: false,
    // Keeps stack traces correct without a source map.
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

/**
 * Runs the worklets Babel plugin, without which gestures and animations lose their closures. It
 * would take most of each build's time, so its output is kept in `cacheDirectory`.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: /['"]worklet['"]|react-native-reanimated/ },
      handler(code, filename) {
        const cacheKey = [workletsPackage.version, process.env.NODE_ENV, filename, code].join();
        const cachePath = path.join(
          cacheDirectory,
          createHash('sha1').update(cacheKey).digest('hex'),
        );
        if (!existsSync(cachePath)) {
          // The rename keeps a concurrent build from reading a partial file.
          const temporaryPath = `${cachePath}.${process.pid}`;
          writeFileSync(temporaryPath, transformWorklets(code, filename));
          renameSync(temporaryPath, cachePath);
        }
        return { code: readFileSync(cachePath, 'utf8'), map: null };
      },
    },
  };
}
