import { startTestStack } from '../../../dev/stack/startStack';

export default async function startServer() {
  const stack = await startTestStack({
    onOutputLine: process.env.SERVER_LOG ? console.log : undefined,
  });
  Object.assign(globalThis, { stack });
  process.env.TEST_API_URL = stack.apiUrl;
}
