import { parsePastedCoordinates } from '@utils/pastedCoordinates';

describe('parsePastedCoordinates', () => {
  it.each([
    '41.775, -72.525',
    ' (41.775,-72.525) ',
    '41,775; -72,525',
    '41.775 −72.525',
    '41.775° N, 72.525° W',
    `41°46'30.0"N 72°31'30.0"W`,
    'https://www.google.com/maps/@41.775,-72.525,18z',
    'https://www.google.com/maps/search/?api=1&query=41.775%2C-72.525',
    'https://maps.apple.com/?address=8%20Alder%20Rd&ll=41.775,-72.525&q=Home',
    'https://maps.apple.com/place?coordinate=41.775,-72.525',
    'geo:0,0?q=41.775,-72.525(Home)',
  ])('reads %s', text => {
    expect(parsePastedCoordinates(text)).toEqual({
      lat: expect.closeTo(41.775, 6),
      lng: expect.closeTo(-72.525, 6),
    });
  });

  it('prefers the place in a link to its camera position', () => {
    const link = 'https://www.google.com/maps/place/Home/@41.7,-72.6,15z/data=!3d41.775!4d-72.525';

    expect(parsePastedCoordinates(link)).toEqual({ lat: 41.775, lng: -72.525 });
  });

  it.each(['', '8 Alder Road', '41.775', '41,77', '91.5, -72.5', 'https://maps.app.goo.gl/x1Y2'])(
    'finds none in "%s"',
    text => {
      expect(parsePastedCoordinates(text)).toBeNull();
    },
  );
});
