import { createContext, useContext } from 'react';

import type { DeviceServices } from '@services/device/types';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const services = useContext(DeviceContext);
  if (!services) {
    throw new Error('useDevice must be called inside DeviceContext');
  }
  return services;
}
