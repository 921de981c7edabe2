import { spawn } from 'node:child_process';
import { once } from 'node:events';
import readline from 'node:readline';

import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { StartupError } from './StartupError';

const STOP_TIMEOUT_MS = 5000;
const RETAINED_LINE_COUNT = 40;

export type PythonProcess = {
  /** Resolves with the exit code, or with null when a signal ended the process. */
  exited: Promise<number | null>;
  getRecentOutput(): string;
  stop(): Promise<void>;
};

export function startPythonModule(
  moduleArguments: string[],
  environment: NodeJS.ProcessEnv,
  onOutputLine?: (line: string) => void,
): PythonProcess {
  const child = spawn(PYTHON_PATH, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close').then(([exitCode]) => exitCode as number | null);

  let recentLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    readline.createInterface({ input }).on('line', line => {
      recentLines = [...recentLines, line].slice(-RETAINED_LINE_COUNT);
      onOutputLine?.(line);
    });
  }

  return {
    exited,
    getRecentOutput: () => recentLines.join('\n'),
    async stop() {
      child.kill('SIGTERM');
      const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await exited;
      clearTimeout(killTimer);
    },
  };
}

export async function runPythonModule(
  moduleArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<void> {
  const python = startPythonModule(moduleArguments, environment);
  if ((await python.exited) !== 0) {
    throw new StartupError(
      `python -m ${moduleArguments.join(' ')} failed:\n${python.getRecentOutput()}`,
    );
  }
}
