import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from '@services/device/native/network';

import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function createNetwork() {
  const device = createFakeDevice();
  const network = createNetworkService(device.services.appState);
  const [emitState] = (NetInfo.addEventListener as jest.Mock).mock.lastCall;
  return { device, network, emitState };
}

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('the state %j is online: %s', (state, isOnline) => {
  const { network, emitState } = createNetwork();
  emitState(state);
  expect(network.isOnline()).toBe(isOnline);
});

test('listeners hear only real changes', () => {
  const { network, emitState } = createNetwork();
  const listener = jest.fn();
  network.onChange(listener);
  [true, false, false, true].forEach(isConnected => emitState({ isConnected }));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('no third-party address is polled', () => {
  createNetwork();
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('returning to the foreground refreshes the state', () => {
  const { device } = createNetwork();
  device.settings.update({ isAppActive: false });
  device.settings.update({ isAppActive: true });
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
