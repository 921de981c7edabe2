import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';

import { AppConfigContext } from '@hooks/useAppConfig';
import { DeviceContext } from '@hooks/useDevice';
import { RuntimeContext } from '@hooks/useRuntime';
import type { AppConfig, DeviceServices } from '@services/device/types';
import { createRuntime } from '@services/runtime';

type RuntimeProviderProps = { services: DeviceServices; config: AppConfig; children: ReactNode };

/** Provides the device, the store, react-query and i18next, and restores the stored session. */
export function RuntimeProvider({
  services,
  config,
  children,
}: RuntimeProviderProps): ReactElement {
  const [runtime] = useState(() => createRuntime({ device: services, apiUrl: config.apiUrl }));

  useEffect(() => {
    void runtime.start();
    return () => {
      void runtime.stop();
    };
  }, [runtime]);

  return (
    <AppConfigContext value={config}>
      <DeviceContext value={services}>
        <RuntimeContext value={runtime}>
          <Provider store={runtime.store}>
            <QueryClientProvider client={runtime.queryClient}>
              <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
            </QueryClientProvider>
          </Provider>
        </RuntimeContext>
      </DeviceContext>
    </AppConfigContext>
  );
}
