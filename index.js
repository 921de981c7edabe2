// Hermes lacks `crypto.getRandomValues` (uuid) and `Intl.PluralRules` (i18next), so these are first.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { API_URL, GOOGLE_MAPS_API_KEY, SENTRY_DSN } from '@env';
import { useState } from 'react';
import { AppRegistry } from 'react-native';

import { createAppConfig } from '@services/device/native/appConfig';
import { createNativeServices } from '@services/device/native/createNativeServices';
import { createLinkService } from '@services/device/native/system';

import { App } from './App';
import { name as appName } from './app.json';
import { version as appVersion } from './package.json';

const processServices = createNativeServices({
  hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
  sentryDsn: SENTRY_DSN,
});
const config = createAppConfig({ apiUrl: API_URL, appVersion, isDebugBuild: __DEV__ });

function PhoneApp() {
  const [services] = useState(() => ({ ...processServices, links: createLinkService() }));
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
