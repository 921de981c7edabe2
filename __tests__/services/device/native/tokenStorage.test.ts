import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { createTokenStorage } from '@services/device/native/tokenStorage';

import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';

let mockCredentials: { password: string } | false = false;
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(async () => mockCredentials),
  setGenericPassword: jest.fn(async (_username, password) => (mockCredentials = { password })),
  resetGenericPassword: async () => (mockCredentials = false),
}));

const tokens = { accessToken: 'access', refreshToken: 'refresh' };

function installApp() {
  return createTokenStorage(createFakeDevice().services.storage.openStore('installation'));
}

test('saved tokens are loaded', async () => {
  const tokenStorage = installApp();
  await tokenStorage.save(tokens);
  expect(await tokenStorage.load()).toEqual(tokens);
});

test('cleared tokens are gone', async () => {
  const tokenStorage = installApp();
  await tokenStorage.save(tokens);
  await tokenStorage.clear();
  expect(await tokenStorage.load()).toBeNull();
});

test("a reinstalled app deletes the previous installation's tokens", async () => {
  await installApp().save(tokens);
  expect(await installApp().load()).toBeNull();
  expect(mockCredentials).toBe(false);
});

test('a locked keychain rejects instead of signing the user out', async () => {
  const tokenStorage = installApp();
  await tokenStorage.save(tokens);
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Interaction not allowed'));
  await expect(tokenStorage.load()).rejects.toThrow('Interaction not allowed');
});

test('a refused save rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(installApp().save(tokens)).rejects.toThrow('did not store');
});
