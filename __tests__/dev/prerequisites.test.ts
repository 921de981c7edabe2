import { once } from 'node:events';
import net from 'node:net';

import { findFreePort } from '../../dev/stack/ports';
import { checkPrerequisites } from '../../dev/stack/prerequisites';
import { createTestSettings, type StackSettings } from '../../dev/stack/settings';

let listener: net.Server;
let listenerPort: number;
let settings: StackSettings;

beforeEach(async () => {
  listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  listenerPort = (listener.address() as net.AddressInfo).port;
  settings = {
    ...(await createTestSettings()),
    databaseUrl: `postgresql://postgres:secret@127.0.0.1:${listenerPort}/swath`,
    redisUrl: `redis://127.0.0.1:${listenerPort}/0`,
  };
});

afterEach(() => once(listener.close(), 'close'));

test('an unreachable PostgreSQL is reported with its address and variable', async () => {
  const port = await findFreePort();
  const databaseUrl = `postgresql://postgres:secret@127.0.0.1:${port}/swath`;

  await expect(checkPrerequisites({ ...settings, databaseUrl })).rejects.toThrow(
    `PostgreSQL is not reachable at 127.0.0.1:${port}. Start it, or set DATABASE_URL to its address.`,
  );
});

test('an unreachable Redis is reported with its address and variable', async () => {
  const port = await findFreePort();
  const redisUrl = `redis://127.0.0.1:${port}/0`;

  await expect(checkPrerequisites({ ...settings, redisUrl })).rejects.toThrow(
    `Redis is not reachable at 127.0.0.1:${port}. Start it, or set REDIS_URL to its address.`,
  );
});

test('a busy API port is reported with its variable', async () => {
  await expect(checkPrerequisites({ ...settings, apiPort: listenerPort })).rejects.toThrow(
    `Port ${listenerPort} is not available. Set API_PORT to a free port.`,
  );
});
