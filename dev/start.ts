import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demoAccounts';
import { assertPortIsFree } from './stack/ports';
import { startDevelopmentPreview } from './stack/previewServer';
import { readDevelopmentSettings, readPort } from './stack/settings';
import { startStack } from './stack/startStack';
import { StartupError } from './stack/StartupError';

function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve());
    }
  });
}

/** Omits the requests of the fakes, which poll every second. */
function printServerLine(line: string): void {
  if (!/ GET \/dev\/\S+ 200 /.test(line)) {
    console.log(line);
  }
}

async function runDevelopmentStack(): Promise<void> {
  const stopRequested = waitForStopSignal();
  const settings = readDevelopmentSettings();
  const previewPort = readPort('PREVIEW_PORT', 5173);
  await assertPortIsFree(previewPort, 'PREVIEW_PORT');

  console.log('Preparing the database and the demo company...');
  const stack = await startStack(settings, { hasDemoData: true, onOutputLine: printServerLine });
  try {
    const preview = await startDevelopmentPreview(stack, previewPort);
    console.log(`
Swath is running. Press Ctrl-C to stop.

  Preview    ${preview.url}
  API        ${stack.apiUrl}
  Admin      ${DEMO_ACCOUNTS.dana.email}
  Mower      ${DEMO_ACCOUNTS.luis.email}
  Password   ${DEMO_PASSWORD}
`);
    const exitOutput = await Promise.race([stopRequested, stack.exited]);
    await preview.stop();
    if (exitOutput !== undefined) {
      throw new StartupError('The API or the worker exited unexpectedly. See its output above.');
    }
  } finally {
    await stack.stop();
  }
}

runDevelopmentStack().catch(error => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
