import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function getLaunchOptions(): LaunchOptions {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH || [...candidates, ...MACOS_PATHS].find(file => existsSync(file));
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--disable-lcd-text', '--font-render-hinting=none'],
  };
}
