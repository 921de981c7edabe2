import fc from 'fast-check';

import { findShortestOrder, findShortestOrderAsync } from '@utils/routeOptimizer';

const getDistances = points =>
  points.map(([x1, y1]) => points.map(([x2, y2]) => Math.hypot(x1 - x2, y1 - y2)));

function getOrderLength(distances, order, isRoundTrip) {
  const path = isRoundTrip ? [...order, 0] : order;
  return path.slice(1).reduce((sum, stop, index) => sum + distances[path[index]][stop], 0);
}

function getPermutations(items) {
  if (items.length === 0) {
    return [[]];
  }
  return items.flatMap(item =>
    getPermutations(items.filter(other => other !== item)).map(rest => [item, ...rest]),
  );
}

function getBruteForceLength(distances, isRoundTrip) {
  const orders = getPermutations([...distances.keys()].slice(1));
  return Math.min(...orders.map(order => getOrderLength(distances, [0, ...order], isRoundTrip)));
}

const createDistancesArbitrary = (minLength, maxLength) =>
  fc
    .array(fc.tuple(fc.nat(50), fc.nat(50)), { minLength, maxLength, size: 'max' })
    .map(getDistances);

const sampleDistances = stopCount =>
  fc.sample(createDistancesArbitrary(stopCount, stopCount), { seed: 1, numRuns: 1 })[0];

describe.each([{ isRoundTrip: true }, { isRoundTrip: false }])('findShortestOrder %j', options => {
  it('matches brute force on up to 8 stops', () => {
    fc.assert(
      fc.property(createDistancesArbitrary(1, 8), distances => {
        const order = findShortestOrder(distances, options);

        expect(getOrderLength(distances, order, options.isRoundTrip)).toBeCloseTo(
          getBruteForceLength(distances, options.isRoundTrip),
        );
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  it('visits each stop once, starting at index 0', () => {
    fc.assert(
      fc.property(createDistancesArbitrary(1, 30), distances => {
        const [firstStop, ...otherStops] = findShortestOrder(distances, options);

        expect([firstStop, ...otherStops.sort((a, b) => a - b)]).toEqual([...distances.keys()]);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('returns the same order for the same distances', () => {
    const distances = sampleDistances(30);

    expect(findShortestOrder(distances, options)).toEqual(findShortestOrder(distances, options));
  });

  it('returns an empty order for no stops', () => {
    expect(findShortestOrder([], options)).toEqual([]);
  });

  it('keeps the order of stops that share one position', () => {
    const distances = getDistances(Array(5).fill([3, 3]));

    expect(findShortestOrder(distances, options)).toEqual([0, 1, 2, 3, 4]);
  });
});

describe('findShortestOrder', () => {
  it('rejects a matrix that is not square', () => {
    expect(() => findShortestOrder([[0, 1], [1]], { isRoundTrip: true })).toThrow('distances[1]');
  });

  it('rejects a distance that is not finite', () => {
    expect(() => findShortestOrder([[NaN]], { isRoundTrip: true })).toThrow('distances[0]');
  });
});

describe('findShortestOrderAsync', () => {
  const options = { isRoundTrip: false };

  it('resolves with the same order as findShortestOrder', async () => {
    const distances = sampleDistances(30);

    expect(await findShortestOrderAsync(distances, options)).toEqual(
      findShortestOrder(distances, options),
    );
  });

  it('lets other tasks run while it orders 100 stops', async () => {
    const otherTask = jest.fn();
    setTimeout(otherTask, 0);

    await findShortestOrderAsync(sampleDistances(100), options);

    expect(otherTask).toHaveBeenCalled();
  });
});
