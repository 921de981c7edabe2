import { createContext, useContext } from 'react';

import type { AppConfig } from '@services/device/types';

export const AppConfigContext = createContext<AppConfig | null>(null);

export function useAppConfig(): AppConfig {
  const config = useContext(AppConfigContext);
  if (!config) {
    throw new Error('useAppConfig must be called inside RuntimeProvider');
  }
  return config;
}
