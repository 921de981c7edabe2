import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { build, type Connect, createServer, type InlineConfig, preview } from 'vite';

import { CAUGHT_MAIL_PATH } from '../caughtMail';
import { ROOT_DIRECTORY } from './paths';
import { findFreePort, LOOPBACK_HOST } from './ports';
import type { Stack } from './startStack';

const configFile = path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mts');

type PreviewServer = { url: string; stop(): Promise<void> };

/** Serves the API under /api, so that the app needs no CORS, and the caught mail as JSON. */
function createServerConfig(stack: Stack, port: number): InlineConfig {
  function addMailRoute({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use(CAUGHT_MAIL_PATH, (_request, response) => {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(stack.mailCatcher.getMessages()));
    });
  }

  const serverOptions = {
    host: LOOPBACK_HOST,
    port,
    strictPort: true,
    proxy: {
      '/api/': { target: stack.apiUrl, rewrite: (url: string) => url.replace('/api', '') },
    },
  };
  return {
    configFile,
    server: serverOptions,
    preview: serverOptions,
    plugins: [
      { name: 'caught-mail', configureServer: addMailRoute, configurePreviewServer: addMailRoute },
    ],
  };
}

/** Serves the preview from source, with hot reloading. */
export async function startDevelopmentPreview(stack: Stack, port: number): Promise<PreviewServer> {
  const server = await createServer(createServerConfig(stack, port));
  await server.listen();
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop: () => server.close() };
}

/** Builds the preview for production in a temporary directory and serves it on a free port. */
export async function startProductionPreview(stack: Stack): Promise<PreviewServer> {
  const outDir = await mkdtemp(path.join(os.tmpdir(), 'swath-preview-'));
  await build({ configFile, build: { outDir } });
  const port = await findFreePort();
  const server = await preview({ ...createServerConfig(stack, port), build: { outDir } });
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    async stop() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
