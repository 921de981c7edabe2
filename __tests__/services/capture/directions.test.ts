import { getDestination } from '@services/capture/directions';

const yard = { address: '58 Juniper Lane', lat: 39.78, lng: -89.65, isPinConfirmed: true };

test('a confirmed pin is the destination', () => {
  expect(getDestination(yard)).toEqual({ lat: 39.78, lng: -89.65 });
});

test('the address is the destination until the pin is confirmed', () => {
  expect(getDestination({ ...yard, isPinConfirmed: false })).toEqual({ address: yard.address });
});
