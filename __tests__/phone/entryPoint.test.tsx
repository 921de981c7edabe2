import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';

import { name as appName } from '../../app.json';
import { blobUtil as mockBlobUtil } from '../services/device/native/blobUtilStub';

// Only the libraries with native code are replaced. The adapters and the app are the real ones.
jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@notifee/react-native', () => ({ onBackgroundEvent() {}, onForegroundEvent() {} }));
jest.mock('@react-native-async-storage/async-storage', () => {
  const { services } = require('../../dev/fakes/createFakeDevice').createFakeDevice();
  return { createAsyncStorage: services.storage.openStore };
});
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration() {} }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sentry/react-native', () => ({ init() {} }));
jest.mock('react-native-blob-util', () => mockBlobUtil);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({ resetGenericPassword: async () => true }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));
// API_URL is inlined from .env, which a fresh clone doesn't have.
jest.mock('@services/device/native/appConfig', () => ({
  createAppConfig: () => ({ apiUrl: 'https://swath.example.com', appVersion: '1.0.0' }),
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');

const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === appName)!;
const PhoneApp = getComponent();

test("a new installation's entry point renders the sign-in screen", async () => {
  await render(<PhoneApp />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a second Android activity in the same process opens its own launch link', async () => {
  await render(<PhoneApp />);
  await screen.findByRole('button', { name: 'Sign in' });
  await screen.unmount();
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('swath://reset/abc');

  await render(<PhoneApp />);

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});
