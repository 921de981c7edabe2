import type { AxiosInstance } from 'axios';

import type { Language, Schemas, Session } from '@typings/api';

export async function refreshAccessToken(
  api: AxiosInstance,
  refreshToken: string,
): Promise<string> {
  const response = await api.post<Schemas['AccessToken']>('/auth/refresh', { refreshToken });
  return response.data.accessToken;
}

export async function revokeRefreshToken(api: AxiosInstance, refreshToken: string): Promise<void> {
  await api.post('/auth/logout', { refreshToken });
}

export async function fetchSession(api: AxiosInstance): Promise<Session> {
  return (await api.get<Session>('/auth/me')).data;
}

export async function putPushToken(api: AxiosInstance, pushToken: string): Promise<void> {
  await api.put('/auth/push-token', { pushToken });
}

export async function updateLanguage(api: AxiosInstance, language: Language): Promise<void> {
  await api.patch('/auth/me', { language });
}
