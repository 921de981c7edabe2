import { once } from 'node:events';
import net from 'node:net';

import { StartupError } from './StartupError';

export const LOOPBACK_HOST = '127.0.0.1';
const CONNECT_TIMEOUT_MS = 5000;

/** Binds and releases `port` (0 for any free port) and returns the bound port number. */
async function probePort(port: number): Promise<number> {
  const server = net.createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as net.AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  try {
    await probePort(port);
  } catch {
    throw new StartupError(`Port ${port} is not available. Set ${variableName} to a free port.`);
  }
}

export async function isPortReachable(host: string, port: number): Promise<boolean> {
  const socket = net.connect(port, host);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
