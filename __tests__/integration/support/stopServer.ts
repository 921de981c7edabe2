import type { Stack } from '../../../dev/stack/startStack';

export default async function stopServer() {
  await (globalThis as unknown as { stack: Stack }).stack.stop();
}
