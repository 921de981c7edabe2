import { mkdir, rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { type MailCatcher, startMailCatcher } from './mailCatcher';
import { isPortReachable, LOOPBACK_HOST } from './ports';
import { checkPrerequisites } from './prerequisites';
import { type PythonProcess, runPythonModule, startPythonModule } from './python';
import { createTestSettings, getServerEnvironment, type StackSettings } from './settings';
import { StartupError } from './StartupError';

const API_START_TIMEOUT_MS = 120_000;
const API_POLL_INTERVAL_MS = 200;

type StackOptions = {
  hasDemoData?: boolean;
  /** Receives each line that the API and the worker print. */
  onOutputLine?: (line: string) => void;
};

export type Stack = {
  apiUrl: string;
  databaseUrl: string;
  mailCatcher: MailCatcher;
  /** Resolves with the last output of the API or the worker, whichever exits first. */
  exited: Promise<string>;
  stop(): Promise<void>;
};

async function waitUntilApiListens(port: number, exited: Promise<string>): Promise<void> {
  const deadline = Date.now() + API_START_TIMEOUT_MS;
  while (!(await isPortReachable(LOOPBACK_HOST, port))) {
    const exitOutput = await Promise.race([exited, sleep(API_POLL_INTERVAL_MS)]);
    if (exitOutput !== undefined) {
      throw new StartupError(`The server exited during start-up:\n${exitOutput}`);
    }
    if (Date.now() > deadline) {
      throw new StartupError(`The API did not listen within ${API_START_TIMEOUT_MS} ms.`);
    }
  }
}

/** Creates and migrates the database, then starts the mail catcher, the API and the worker. */
export async function startStack(
  settings: StackSettings,
  { hasDemoData = false, onOutputLine }: StackOptions = {},
): Promise<Stack> {
  await checkPrerequisites(settings);
  const environment = getServerEnvironment(settings);
  await mkdir(settings.mediaDirectory, { recursive: true });
  await runPythonModule(['dev.database', 'create'], environment);
  if (hasDemoData) {
    await runPythonModule(['dev.demo_data'], environment);
  }

  const mailCatcher = await startMailCatcher(settings.smtpPort);
  const apiArguments = [
    'uvicorn',
    'dev.main:create_app',
    '--factory',
    '--no-access-log',
    `--host=${settings.apiHost}`,
    `--port=${settings.apiPort}`,
  ];
  const processes: PythonProcess[] = [
    startPythonModule(apiArguments, environment, line => onOutputLine?.(`[api] ${line}`)),
    startPythonModule(['dev.worker'], environment, line => onOutputLine?.(`[worker] ${line}`)),
  ];
  const exited = Promise.race(processes.map(python => python.exited.then(python.getRecentOutput)));

  async function stop(): Promise<void> {
    await Promise.all(processes.map(python => python.stop()));
    await mailCatcher.stop();
  }

  try {
    await waitUntilApiListens(settings.apiPort, exited);
  } catch (error) {
    await stop();
    throw error;
  }
  const apiUrl = `http://${LOOPBACK_HOST}:${settings.apiPort}`;
  return { apiUrl, databaseUrl: settings.databaseUrl, mailCatcher, exited, stop };
}

/** Starts a stack on free ports with its own database and media, which `stop` deletes. */
export async function startTestStack(options?: StackOptions): Promise<Stack> {
  const settings = await createTestSettings();
  const stack = await startStack(settings, options);
  return {
    ...stack,
    async stop() {
      await stack.stop();
      await runPythonModule(['dev.database', 'drop'], getServerEnvironment(settings));
      await rm(settings.mediaDirectory, { recursive: true });
    },
  };
}
