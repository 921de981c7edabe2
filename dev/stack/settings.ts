import { randomBytes } from 'node:crypto';
import os from 'node:os';
import path from 'node:path';

import { DATA_DIRECTORY } from './paths';
import { findFreePort, LOOPBACK_HOST } from './ports';
import { StartupError } from './StartupError';

const DEFAULT_DATABASE_URL = 'postgresql://postgres:postgres@127.0.0.1:5432/swath_development';
const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379/0';

export type StackSettings = {
  databaseUrl: string;
  redisUrl: string;
  apiHost: string;
  apiPort: number;
  smtpPort: number;
  /** The base of the links in mail and of proof links. */
  publicUrl: string;
  mediaDirectory: string;
};

export function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName];
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new StartupError(`${variableName} must be an integer from 1 to 65535, not "${value}".`);
  }
  return port;
}

function readUrl(variableName: string, defaultUrl: string): string {
  const url = process.env[variableName] || defaultUrl;
  if (!URL.canParse(url)) {
    throw new StartupError(`${variableName} must be a URL such as ${defaultUrl}.`);
  }
  return url;
}

function getDatabaseName(databaseUrl: string): string {
  return new URL(databaseUrl).pathname.slice(1);
}

export function readDevelopmentSettings(): StackSettings {
  const databaseUrl = readUrl('DATABASE_URL', DEFAULT_DATABASE_URL);
  const apiPort = readPort('API_PORT', 8000);
  return {
    databaseUrl,
    redisUrl: readUrl('REDIS_URL', DEFAULT_REDIS_URL),
    apiHost: process.env.API_HOST || LOOPBACK_HOST,
    apiPort,
    smtpPort: readPort('SMTP_PORT', 1025),
    publicUrl: readUrl('PUBLIC_URL', `http://${LOOPBACK_HOST}:${apiPort}`),
    mediaDirectory: path.join(DATA_DIRECTORY, 'media', getDatabaseName(databaseUrl)),
  };
}

/** Uses the development PostgreSQL and Redis servers with a new database and free ports. */
export async function createTestSettings(): Promise<StackSettings> {
  const databaseName = `swath_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(readUrl('DATABASE_URL', DEFAULT_DATABASE_URL));
  databaseUrl.pathname = databaseName;
  const apiPort = await findFreePort();
  return {
    databaseUrl: databaseUrl.toString(),
    redisUrl: readUrl('REDIS_URL', DEFAULT_REDIS_URL),
    apiHost: LOOPBACK_HOST,
    apiPort,
    smtpPort: await findFreePort(),
    publicUrl: `http://${LOOPBACK_HOST}:${apiPort}`,
    mediaDirectory: path.join(os.tmpdir(), databaseName),
  };
}

export function getServerEnvironment(settings: StackSettings): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATABASE_URL: settings.databaseUrl,
    REDIS_URL: settings.redisUrl,
    // Stacks that share a Redis server must not consume each other's Celery tasks.
    REDIS_KEY_PREFIX: `${getDatabaseName(settings.databaseUrl)}:`,
    JWT_SECRET: 'b1946ac92492d2347c6235b4d2611184-local-development',
    MEDIA_DIRECTORY: settings.mediaDirectory,
    PUBLIC_URL: settings.publicUrl,
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${settings.smtpPort}`,
    MAIL_FROM: 'Swath <swath@example.com>',
    // The tests create hundreds of accounts from one address, on a development stack too.
    BCRYPT_ROUNDS: '4',
    RATE_LIMIT_MULTIPLIER: '1000',
    DATABASE_POOL_SIZE: '5',
    PYTHONUNBUFFERED: '1',
  };
}
