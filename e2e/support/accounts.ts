import { randomBytes } from 'node:crypto';

import axios, { type AxiosError, type AxiosInstance } from 'axios';

import type { AuthSession } from '@typings/api';

import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../dev/demoAccounts';
import { getApiUrl } from './stack';

export const PASSWORD = 'green-stripes-42';

export type Account = {
  id: string;
  name: string;
  email: string;
  session: AuthSession;
  /** Calls the API as this user. */
  api: AxiosInstance;
};

function createApiClient(accessToken?: string): AxiosInstance {
  const api = axios.create({
    baseURL: getApiUrl(),
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    proxy: false,
  });
  api.interceptors.response.use(undefined, (error: AxiosError) => {
    error.message += `: ${error.config?.url} ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  return api;
}

/** Returns an address that no other test uses. */
export function createEmail(name: string): string {
  const firstWord = name.toLowerCase().match(/[a-z]+/)?.[0];
  return `${firstWord}.${randomBytes(3).toString('hex')}@example.com`;
}

/** Posts `body` to an endpoint that answers with a session. */
export async function requestAccount(path: string, body: object): Promise<Account> {
  const { data: session } = await createApiClient().post<AuthSession>(path, body);
  const { id, displayName, email } = session.user;
  return { id, name: displayName, email, session, api: createApiClient(session.accessToken) };
}

/** Every test shares the demo company, so none may change it on the server. */
export function signInDemo(name: keyof typeof DEMO_ACCOUNTS): Promise<Account> {
  const { email } = DEMO_ACCOUNTS[name];
  return requestAccount('/auth/login', { email, password: DEMO_PASSWORD });
}
