import { startProductionPreview } from '../../dev/stack/previewServer';
import { readDevelopmentSettings } from '../../dev/stack/settings';
import { startTestStack } from '../../dev/stack/startStack';
import { findDaytimeZone } from './Company';

/** Starts a stack for this run, unless PREVIEW_URL names one that `npm run dev` started. */
export default async function startServers(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) {
    process.env.STACK_DATABASE_URL = readDevelopmentSettings().databaseUrl;
    return undefined;
  }
  process.env.DEMO_TIME_ZONE = findDaytimeZone();
  const stack = await startTestStack({
    hasDemoData: true,
    onOutputLine: process.env.SERVER_LOG ? console.log : undefined,
  });
  const preview = await startProductionPreview(stack).catch(async error => {
    await stack.stop();
    throw error;
  });
  process.env.PREVIEW_URL = preview.url;
  process.env.STACK_DATABASE_URL = stack.databaseUrl;
  return async () => {
    await preview.stop();
    await stack.stop();
  };
}
