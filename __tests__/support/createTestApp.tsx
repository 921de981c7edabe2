import { act, render, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@navigation/navigationRef';
import type { RootStackParamList } from '@navigation/types';
import type { AuthSession } from '@typings/api';

import { App } from '../../App';
import { createFakeDevice, type FakeDeviceOptions } from '../../dev/fakes/createFakeDevice';
import { addFakeAccounts } from '../../dev/fakes/fakeAccounts';
import { createFakeApi, FAKE_API_URL } from '../../dev/fakes/fakeApi';
import { routeAxiosRequests } from '../../dev/fakes/routeAxiosRequests';
import { storeSession } from '../../dev/fakes/storeSession';

const LIST_PATHS = ['/routes', '/yards', '/team', '/jobs/review'];

/** Prepares the whole app on a fake device and a fake API whose lists are empty. */
export function createTestApp(deviceOptions: FakeDeviceOptions = {}) {
  const api = createFakeApi();
  const accounts = addFakeAccounts(api);
  LIST_PATHS.forEach(path => api.on(`GET ${path}`, () => ({ items: [] })));
  const device = createFakeDevice({ fetch: api.fetch, ...deviceOptions });

  /** Renders the app, signed in when `session` is given. */
  async function launch(session?: AuthSession) {
    if (session) {
      await storeSession(device.services, session);
    }
    routeAxiosRequests(device.fetch);
    const config = { apiUrl: FAKE_API_URL, appVersion: '1.0.0' };
    await render(<App services={device.services} config={config} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  }

  async function navigate<Screen extends keyof RootStackParamList>(
    name: Screen,
    params?: RootStackParamList[Screen],
  ) {
    await act(() => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
  }

  return { accounts, api, device, launch, navigate };
}
