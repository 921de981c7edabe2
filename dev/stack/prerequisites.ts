import { existsSync } from 'node:fs';

import { PYTHON_PATH } from './paths';
import { assertPortIsFree, isPortReachable } from './ports';
import type { StackSettings } from './settings';
import { StartupError } from './StartupError';

const POSTGRESQL = { name: 'PostgreSQL', variableName: 'DATABASE_URL', defaultPort: 5432 };
const REDIS = { name: 'Redis', variableName: 'REDIS_URL', defaultPort: 6379 };

async function assertServiceIsReachable(service: typeof REDIS, url: string): Promise<void> {
  const { hostname, port: urlPort } = new URL(url);
  // A URL without a host names a Unix socket, which the server's own client checks.
  if (hostname === '') {
    return;
  }
  const port = Number(urlPort || service.defaultPort);
  const hostWithoutBrackets = hostname.replace(/^\[|\]$/g, '');
  if (!(await isPortReachable(hostWithoutBrackets, port))) {
    throw new StartupError(
      `${service.name} is not reachable at ${hostname}:${port}. ` +
        `Start it, or set ${service.variableName} to its address.`,
    );
  }
}

export async function checkPrerequisites(settings: StackSettings): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new StartupError(
      "The server's packages are not installed. Run:\n" +
        '  python3 -m venv server/.venv && ' +
        'server/.venv/bin/pip install --retries 0 --no-deps -r server/requirements.txt',
    );
  }
  await assertServiceIsReachable(POSTGRESQL, settings.databaseUrl);
  await assertServiceIsReachable(REDIS, settings.redisUrl);
  await assertPortIsFree(settings.apiPort, 'API_PORT');
  await assertPortIsFree(settings.smtpPort, 'SMTP_PORT');
}
