import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';

import { navigationRef } from '@navigation/navigationRef';

import { App } from '../../../App';
import { version } from '../../../package.json';
import { routeAxiosRequests } from '../../fakes/routeAxiosRequests';
import { storeSession } from '../../fakes/storeSession';
import {
  API_PATH,
  APP_START_MARK,
  DEFAULT_PHONE_NAME,
  loadLaunchOptions,
  saveLaunchOptions,
} from '../launchOptions';
import { createBrowserDevice } from './createBrowserDevice';
import './phone.css';
import { SystemBars } from './SystemBars';

/** The browser's counterpart of index.js: builds the fake services and passes them to `App`. */
export async function launchPhone(): Promise<ReactElement> {
  // The workbench names each frame, which gives each phone its own storage.
  const phoneName = window.name || DEFAULT_PHONE_NAME;
  const { settings, session, fontScale = 1 } = loadLaunchOptions(phoneName) ?? {};
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const device = await createBrowserDevice(phoneName, { timeZone, ...settings });

  const saveSettings = (): void =>
    saveLaunchOptions(phoneName, { settings: device.settings.get(), fontScale });
  saveSettings();
  device.settings.subscribe(saveSettings);
  device.output.subscribe(({ reportedErrors }) => {
    if (reportedErrors) {
      console.error('The app reported an error:', reportedErrors.at(-1));
    }
  });

  if (session) {
    await storeSession(device.services, session);
  }
  routeAxiosRequests(device.fetch);
  Object.assign(Dimensions.get('window'), { fontScale });
  // Text measured with a fallback font would keep its wrong layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  window.device = device;
  window.navigationRef = navigationRef;
  window.frameElement?.dispatchEvent(new Event('phonelaunch'));

  const config = { apiUrl: window.location.origin + API_PATH, appVersion: version };
  performance.mark(APP_START_MARK);
  return (
    <>
      <App services={device.services} config={config} />
      <SystemBars device={device} />
    </>
  );
}
