import { getConfirmedPin, getDistanceM, toCoordinates } from '@utils/distance';

it('measures one degree of latitude as 111.2 km', () => {
  expect(getDistanceM({ lat: 41, lng: -72 }, { lat: 42, lng: -72 })).toBeCloseTo(111_195, 0);
});

it('measures the short way across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});

it('accepts zero as a coordinate', () => {
  expect(toCoordinates({ lat: 0, lng: 0 })).toEqual({ lat: 0, lng: 0 });
});

it('gives no position for an unconfirmed pin', () => {
  expect(getConfirmedPin({ lat: 41, lng: -72, isPinConfirmed: false })).toBeNull();
});
