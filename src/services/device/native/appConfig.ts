import type { AppConfig } from '../types';

interface BuildSettings {
  apiUrl: string | undefined;
  appVersion: string;
  isDebugBuild: boolean;
}

export function createAppConfig({ apiUrl, appVersion, isDebugBuild }: BuildSettings): AppConfig {
  if (!apiUrl || !/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(`API_URL in .env must be an http(s) URL, but is "${apiUrl ?? ''}"`);
  }
  // Release builds block cleartext HTTP, which would look like being offline forever.
  if (!isDebugBuild && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, but is "${apiUrl}"`);
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), appVersion };
}
