import { Linking, Platform } from 'react-native';

import { launcher } from '@services/device/native/launcher';
import { createLinkService } from '@services/device/native/system';

const destination = { lat: 39.78, lng: -89.65 };
const openURL = jest.mocked(Linking.openURL);

beforeEach(() => openURL.mockReset());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'geo:0,0?q=39.78,-89.65'],
  ['ios', 'https://maps.apple.com/?daddr=39.78,-89.65'],
] as const)('directions on %s open %s', async (platform, url) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await launcher.openDirections(destination);
  expect(openURL.mock.calls).toEqual([[url]]);
});

test('an address cannot add URL parameters', async () => {
  await launcher.openDirections({ address: '5th & Main #2' });
  expect(openURL).toHaveBeenCalledWith('https://maps.apple.com/?daddr=5th%20%26%20Main%20%232');
});

test('directions fall back to the web without a maps app', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await launcher.openDirections(destination);
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining('google.com/maps/dir/'));
});

test('directions report that nothing could open them', async () => {
  openURL.mockRejectedValue(new Error('No Activity found'));
  expect(await launcher.openDirections(destination)).toBe(false);
});

test("Android opens the phone's location switch", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await launcher.openLocationSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('the launch link is returned only once', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('swath://invite/abc');
  const links = createLinkService();
  expect([await links.getInitialUrl(), await links.getInitialUrl()]).toEqual([
    'swath://invite/abc',
    null,
  ]);
});

test('a link opened while the app runs reaches the listener', () => {
  const listener = jest.fn();
  createLinkService().onUrl(listener);
  jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url: 'swath://reset/abc' });
  expect(listener).toHaveBeenCalledWith('swath://reset/abc');
});
