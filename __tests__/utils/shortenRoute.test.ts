import { shortenRoute } from '@utils/shortenRoute';

const METERS_PER_STEP = 1112;

/** A stop `step` hundredths of a degree north of the equator; a null step has no coordinates. */
const buildStop = (step, status = 'scheduled') => ({
  yardId: String(step),
  lat: step === null ? null : step / 100,
  lng: step === null ? null : 0,
  job: { status },
});
const getShortenedIds = async stops => (await shortenRoute(stops)).stops.map(stop => stop.yardId);

describe('shortenRoute', () => {
  it('keeps the first stop first, even when another start is shorter', async () => {
    expect(await getShortenedIds([1, 5, 0, 3].map(step => buildStop(step)))).toEqual([
      '1',
      '0',
      '3',
      '5',
    ]);
  });

  it('reports the distance saved', async () => {
    const { savedM } = await shortenRoute([0, 2, 1, 3].map(step => buildStop(step)));

    expect(savedM / METERS_PER_STEP).toBeCloseTo(2);
  });

  it('saves nothing on a route that is already shortest', async () => {
    const stops = [0, 1, 2, 3].map(step => buildStop(step));

    expect(await shortenRoute(stops)).toEqual({ stops, savedM: 0 });
  });

  it('continues from the last started stop', async () => {
    const stops = [
      buildStop(0, 'completed'),
      buildStop(9, 'in_progress'),
      buildStop(1),
      buildStop(8),
    ];

    expect(await getShortenedIds(stops)).toEqual(['0', '9', '8', '1']);
  });

  it('puts stops without coordinates last', async () => {
    expect(await getShortenedIds([0, null, 2, 1].map(step => buildStop(step)))).toEqual([
      '0',
      '1',
      '2',
      'null',
    ]);
  });

  it('keeps a first stop without coordinates first', async () => {
    expect(await getShortenedIds([null, 0, 2, 1].map(step => buildStop(step)))).toEqual([
      'null',
      '0',
      '1',
      '2',
    ]);
  });
});
