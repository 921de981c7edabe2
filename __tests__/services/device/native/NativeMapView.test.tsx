import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeMapView } from '@services/device/native/map/NativeMapView';
import { getContentRegion } from '@services/device/native/map/region';
import type { MapProps } from '@services/device/types';

const mockAnimateToRegion = jest.fn();
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }: { ref: never }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  const Marker = (props: object) => <View testID="marker" {...props} />;
  return { __esModule: true, default: MapView, Marker, Circle: View, Polyline: View };
});

const pin = { lat: 40, lng: -89 };
const marker = {
  ...pin,
  id: 'job-1',
  label: '1',
  tone: 'primary',
  accessibilityLabel: 'Stop 1',
} as const;
const movedPin = { lat: 41, lng: -88 };
const movedEvent = { nativeEvent: { coordinate: { latitude: 41, longitude: -88 } } };

async function renderMap(props: Partial<MapProps>) {
  await render(<NativeMapView accessibilityLabel="Map" {...props} />);
  await fireEvent(screen.getByTestId('map'), 'mapReady');
  mockAnimateToRegion.mockClear();
  return (changes: Partial<MapProps>) =>
    screen.rerender(<NativeMapView accessibilityLabel="Map" {...props} {...changes} />);
}

test('pressing a marker reports its id', async () => {
  const onMarkerPress = jest.fn();
  await renderMap({ markers: [marker], onMarkerPress });
  await fireEvent.press(screen.getByLabelText('Stop 1'));
  expect(onMarkerPress).toHaveBeenCalledWith('job-1');
});

test('a marker on the left side ends at its coordinate on both platforms', async () => {
  await renderMap({ markers: [{ ...marker, side: 'left' }] });
  expect(screen.getByLabelText('Stop 1').props).toMatchObject({
    anchor: { x: 1 },
    centerOffset: { x: -17 },
  });
});

test.each([
  ['map', 'press'],
  ['marker', 'dragEnd'],
])('the %s %s event moves the pin', async (testId, eventName) => {
  const onPinChange = jest.fn();
  await renderMap({ pin, onPinChange });
  await fireEvent(screen.getByTestId(testId), eventName, movedEvent);
  expect(onPinChange).toHaveBeenCalledWith(movedPin);
});

test('the camera follows a geocoded pin', async () => {
  const updateProps = await renderMap({ pin });
  await updateProps({ pin: movedPin });
  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 41, longitude: -88 });
});

test('the camera stays when the user moves the pin', async () => {
  const updateProps = await renderMap({ pin, onPinChange: jest.fn() });
  await fireEvent(screen.getByTestId('marker'), 'dragEnd', movedEvent);
  await updateProps({ pin: movedPin });
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('the camera stays when the same content renders again', async () => {
  const updateProps = await renderMap({ pin });
  await updateProps({ pin: { ...pin } });
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('the region contains the whole radius circle', () => {
  const { latitudeDelta } = getContentRegion({ circle: { center: pin, radiusM: 1_000 } });
  expect(latitudeDelta * 111_195).toBeGreaterThan(2_000);
});

test('the region of far-apart points is a valid span', () => {
  const path = [
    { lat: -80, lng: -170 },
    { lat: 80, lng: 170 },
  ];
  expect(getContentRegion({ path })).toMatchObject({ latitudeDelta: 180, longitudeDelta: 360 });
});
