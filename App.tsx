import type { JSX } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@components/feedback/ErrorBoundary';
import { SnackbarProvider } from '@components/overlays/SnackbarProvider';
import { RootNavigator } from '@navigation/RootNavigator';
import type { AppConfig, DeviceServices } from '@services/device/types';
import { RuntimeProvider } from '@store/RuntimeProvider';

type AppProps = { services: DeviceServices; config: AppConfig };

export function App({ services, config }: AppProps): JSX.Element {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <RuntimeProvider services={services} config={config}>
          <ErrorBoundary onError={error => services.crashReporter.captureError(error)}>
            <SnackbarProvider>
              <RootNavigator />
            </SnackbarProvider>
          </ErrorBoundary>
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
