import type { AxiosInstance } from 'axios';

import type { AuthSession, Schemas, Session } from '@typings/api';

import { getFieldErrors } from './apiError';

const FALLBACK_TIME_ZONE = 'UTC';

export async function signUp(
  api: AxiosInstance,
  body: Schemas['SignUpRequest'],
): Promise<AuthSession> {
  try {
    return (await api.post<AuthSession>('/auth/signup', body)).data;
  } catch (error) {
    // The form has no time zone field, and a phone can report a name such as `GMT+05:30`.
    if ('timeZone' in getFieldErrors(error) && body.timeZone !== FALLBACK_TIME_ZONE) {
      return signUp(api, { ...body, timeZone: FALLBACK_TIME_ZONE });
    }
    throw error;
  }
}

export async function signIn(
  api: AxiosInstance,
  body: Schemas['LoginRequest'],
): Promise<AuthSession> {
  return (await api.post<AuthSession>('/auth/login', body)).data;
}

export async function fetchInviteDetails(
  api: AxiosInstance,
  token: string,
): Promise<Schemas['InviteDetails']> {
  return (await api.post<Schemas['InviteDetails']>('/auth/invite-details', { token })).data;
}

export async function acceptInvite(
  api: AxiosInstance,
  body: Schemas['AcceptInviteRequest'],
): Promise<AuthSession> {
  return (await api.post<AuthSession>('/auth/accept-invite', body)).data;
}

export async function requestPasswordReset(api: AxiosInstance, email: string): Promise<void> {
  await api.post('/auth/password-resets', { email });
}

export async function resetPassword(
  api: AxiosInstance,
  body: Schemas['ResetPasswordRequest'],
): Promise<AuthSession> {
  return (await api.post<AuthSession>('/auth/reset-password', body)).data;
}

export async function changePassword(
  api: AxiosInstance,
  body: Schemas['ChangePasswordRequest'],
): Promise<void> {
  await api.post('/auth/change-password', body);
}

export async function updateDisplayName(api: AxiosInstance, displayName: string): Promise<Session> {
  return (await api.patch<Session>('/auth/me', { displayName })).data;
}
