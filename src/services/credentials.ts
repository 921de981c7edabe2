import type { AxiosInstance } from 'axios';

import type { AuthTokens } from '@services/device/types';

import { ApiError, getErrorCode } from './apiError';
import { refreshAccessToken } from './session.service';

export type SignOutReason = 'session_expired' | 'user_deactivated';

export interface Credentials {
  /** Calls `send` with an Authorization header. After a 401, refreshes and calls it once more. */
  authorize<T>(send: (headers: Record<string, string>) => Promise<T>): Promise<T>;
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/**
 * A refreshed access token stays in memory: iOS replaces a keychain item by deleting it first, so
 * each save could lose the refresh token to a crash.
 */
export function createCredentials(
  anonymousApi: AxiosInstance,
  tokens: AuthTokens,
  onRevoked: (reason: SignOutReason) => void,
): Credentials {
  let accessToken = tokens.accessToken;
  let pendingRefresh: Promise<void> | null = null;

  async function requestAccessToken(): Promise<void> {
    try {
      accessToken = await refreshAccessToken(anonymousApi, tokens.refreshToken);
    } catch (error) {
      if (isUnauthorized(error) && getErrorCode(error) !== 'unexpected_response') {
        onRevoked('session_expired');
        throw new ApiError('session_expired', 401);
      }
      // Any other failure is not the fault of the request that waits for this refresh.
      throw getErrorCode(error) === 'user_deactivated' ? error : new ApiError('no_connection');
    } finally {
      pendingRefresh = null;
    }
  }

  async function sendWithRefresh<T>(send: (token: string) => Promise<T>): Promise<T> {
    const usedToken = accessToken;
    try {
      return await send(usedToken);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
    }
    if (accessToken === usedToken) {
      pendingRefresh ??= requestAccessToken();
      await pendingRefresh;
    }
    return send(accessToken);
  }

  return {
    async authorize(send) {
      try {
        return await sendWithRefresh(token => send({ Authorization: `Bearer ${token}` }));
      } catch (error) {
        if (getErrorCode(error) === 'user_deactivated') {
          onRevoked('user_deactivated');
        }
        throw error;
      }
    },
  };
}
