/**
 * Iterated local search for the travelling salesman problem: descend with 2-opt and Or-opt moves,
 * perturb with a seeded double bridge, repeat. The module has no imports, so it runs on its own.
 */

type OrderOptions = { isRoundTrip: boolean };

/** A cycle through every node. `positions[node]` is that node's index in `nodes`. */
type Tour = { nodes: number[]; positions: number[] };
/** `neighbors[node]` lists the nearest nodes, nearest first. */
type Graph = { costs: number[][]; neighbors: number[][]; minGain: number };
type Direction = 1 | -1;

const DIRECTIONS: Direction[] = [1, -1];
const NEIGHBOR_COUNT = 12;
const MAX_SEGMENT_LENGTH = 3;
const MIN_RESTART_COUNT = 100;
/** A restart may continue from a tour this much longer than the best, to leave a local optimum. */
const ACCEPTED_EXCESS_RATIO = 0.02;
const SLICE_DURATION_MS = 12;

/**
 * Returns a permutation of the indexes of `distances` that starts with 0 and is no longer than the
 * identity order. Equal input gives equal output. Opposite directions are averaged.
 */
export function findShortestOrder(distances: number[][], options: OrderOptions): number[] {
  const search = searchOrders(distances, options);
  let step = search.next();
  while (!step.done) {
    step = search.next();
  }
  return step.value;
}

/** Resolves with the result of `findShortestOrder`, yielding to the event loop between slices. */
export async function findShortestOrderAsync(
  distances: number[][],
  options: OrderOptions,
): Promise<number[]> {
  const search = searchOrders(distances, options);
  let sliceStartedAt = Date.now();
  let step = search.next();
  while (!step.done) {
    if (Date.now() - sliceStartedAt >= SLICE_DURATION_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartedAt = Date.now();
    }
    step = search.next();
  }
  return step.value;
}

/** Yields after each restart and returns the best order. */
function* searchOrders(distances: number[][], options: OrderOptions): Generator<void, number[]> {
  validateDistances(distances);
  if (distances.length < 3) {
    return distances.map((_, index) => index);
  }
  const graph = buildGraph(distances, options);
  const getRandomIndex = createRandomIndexGenerator();
  const nodeCount = graph.costs.length;

  let current = createTour(graph.costs.map((_, node) => node));
  improveTour(graph, current, [...current.nodes]);
  let best = current;
  let bestCost = getTourCost(graph, best);
  // The virtual node's negative edge is not part of the distance that the ratio applies to.
  const virtualCost = options.isRoundTrip ? 0 : graph.costs[0]![nodeCount - 1]!;

  const restartCount = MIN_RESTART_COUNT + nodeCount ** 2 / 4;
  for (let restartIndex = 0; restartIndex < restartCount; restartIndex++) {
    yield;
    const { tour, changedNodes } = applyDoubleBridge(current, getRandomIndex);
    improveTour(graph, tour, changedNodes);
    const cost = getTourCost(graph, tour);
    if (cost < bestCost - graph.minGain) {
      best = tour;
      bestCost = cost;
    }
    const remainingRatio = 1 - restartIndex / restartCount;
    if (cost <= bestCost + (bestCost - virtualCost) * ACCEPTED_EXCESS_RATIO * remainingRatio) {
      current = tour;
    }
  }
  return getStopOrder(best, distances.length);
}

function validateDistances(distances: number[][]): void {
  distances.forEach((row, rowIndex) => {
    if (row.length !== distances.length || !row.every(Number.isFinite)) {
      throw new RangeError(`distances[${rowIndex}] must hold ${distances.length} finite numbers`);
    }
  });
}

/**
 * An open path becomes a cycle through one virtual last node. Its edges are free, except that the
 * edge to stop 0 is so negative that every good cycle uses it, which makes stop 0 an end.
 */
function buildGraph(distances: number[][], { isRoundTrip }: OrderOptions): Graph {
  const costs = distances.map((row, from) =>
    row.map((distance, to) => (distance + distances[to]![from]!) / 2),
  );
  const maxCycleCost = costs.reduce((sum, row) => sum + Math.max(...row), 0);
  if (!isRoundTrip) {
    const virtualCosts = costs.map((_, node) => (node === 0 ? -2 * maxCycleCost : 0));
    costs.forEach((row, node) => row.push(virtualCosts[node]!));
    costs.push([...virtualCosts, 0]);
  }
  const neighbors = costs.map((row, node) =>
    row
      .map((_, other) => other)
      .filter(other => other !== node)
      .sort((left, right) => row[left]! - row[right]! || left - right)
      .slice(0, NEIGHBOR_COUNT),
  );
  // Gains below `minGain` are rounding errors, and following them would never terminate.
  return { costs, neighbors, minGain: Math.abs(maxCycleCost) * 1e-12 };
}

/** The Park-Miller generator with a fixed seed. */
function createRandomIndexGenerator(): (length: number) => number {
  let state = 1;
  return length => {
    state = (state * 48271) % 2147483647;
    return state % length;
  };
}

function createTour(nodes: number[]): Tour {
  const positions = [...nodes];
  for (let index = 0; index < nodes.length; index++) {
    positions[nodes[index]!] = index;
  }
  return { nodes, positions };
}

function getAdjacentNode({ nodes, positions }: Tour, node: number, direction: Direction): number {
  return nodes[(positions[node]! + direction + nodes.length) % nodes.length]!;
}

function getTourCost({ costs }: Graph, { nodes }: Tour): number {
  let cost = costs[nodes[nodes.length - 1]!]![nodes[0]!]!;
  for (let index = 1; index < nodes.length; index++) {
    cost += costs[nodes[index - 1]!]![nodes[index]!]!;
  }
  return cost;
}

/** Reads the cycle from stop 0, away from the virtual node, whose index is `stopCount`. */
function getStopOrder(tour: Tour, stopCount: number): number[] {
  const direction = getAdjacentNode(tour, 0, 1) === stopCount ? -1 : 1;
  const order = [0];
  for (let node = 0; order.length < stopCount;) {
    node = getAdjacentNode(tour, node, direction);
    if (node !== stopCount) {
      order.push(node);
    }
  }
  return order;
}

/** Cuts the cycle into segments A B C D and joins them as A C B D. */
function applyDoubleBridge(
  { nodes }: Tour,
  getRandomIndex: (length: number) => number,
): { tour: Tour; changedNodes: number[] } {
  const getRandomCut = (): number => 1 + getRandomIndex(nodes.length);
  const cuts = [getRandomCut(), getRandomCut(), getRandomCut()].sort((left, right) => left - right);
  const [first, second, third] = cuts;
  const bridgedNodes = nodes
    .slice(0, first)
    .concat(nodes.slice(second, third), nodes.slice(first, second), nodes.slice(third));
  return {
    tour: createTour(bridgedNodes),
    changedNodes: cuts.flatMap(cut => [nodes[cut - 1]!, nodes[cut % nodes.length]!]),
  };
}

/** Applies improving moves around `pendingNodes`, and around the nodes that each move changes. */
function improveTour(graph: Graph, tour: Tour, pendingNodes: number[]): void {
  const queue = new Set(pendingNodes);
  for (const node of queue) {
    queue.delete(node);
    for (const direction of DIRECTIONS) {
      const changedNodes =
        applyTwoOpt(graph, tour, node, direction) ?? applyOrOpt(graph, tour, node, direction);
      changedNodes?.forEach(changedNode => queue.add(changedNode));
    }
  }
}

/** Replaces edges a-b and c-d with a-c and b-d, for the first neighbor c that shortens the tour. */
function applyTwoOpt(graph: Graph, tour: Tour, a: number, direction: Direction): number[] | null {
  const { costs, neighbors, minGain } = graph;
  const b = getAdjacentNode(tour, a, direction);
  for (const c of neighbors[a]!) {
    const firstGain = costs[a]![b]! - costs[a]![c]!;
    if (firstGain <= 0) {
      break;
    }
    const d = getAdjacentNode(tour, c, direction);
    if (firstGain + costs[c]![d]! - costs[b]![d]! > minGain) {
      exchangeEdges(tour, a, b, c, d);
      return [a, b, c, d];
    }
  }
  return null;
}

/** Moves a short segment that starts at `first` into an edge c-d, with `first` next to c. */
function applyOrOpt(
  graph: Graph,
  tour: Tour,
  first: number,
  direction: Direction,
): number[] | null {
  const { costs, neighbors, minGain } = graph;
  const before = getAdjacentNode(tour, first, direction === 1 ? -1 : 1);
  const segment = [first];
  while (segment.length <= MAX_SEGMENT_LENGTH) {
    const last = segment[segment.length - 1]!;
    const after = getAdjacentNode(tour, last, direction);
    const removalGain = costs[before]![first]! + costs[last]![after]! - costs[before]![after]!;
    for (const c of neighbors[first]!) {
      const firstGain = removalGain - costs[first]![c]!;
      if (firstGain <= 0 || after === before) {
        break;
      }
      for (const side of DIRECTIONS) {
        const d = getAdjacentNode(tour, c, side);
        const gain = firstGain + costs[c]![d]! - costs[last]![d]!;
        if (gain > minGain && !segment.includes(c) && !segment.includes(d)) {
          const [near, far] = side === direction ? [c, d] : [d, c];
          // The first two exchanges insert the segment reversed; the third restores its direction.
          exchangeEdges(tour, before, first, near, far);
          exchangeEdges(tour, before, near, after, last);
          if (near === c) {
            exchangeEdges(tour, near, last, first, far);
          }
          return [before, first, last, after, c, d];
        }
      }
    }
    segment.push(after);
  }
  return null;
}

/** Replaces edges a-b and c-d, which point the same way round the cycle, with a-c and b-d. */
function exchangeEdges(tour: Tour, a: number, b: number, c: number, d: number): void {
  const { nodes, positions } = tour;
  const isForward = getAdjacentNode(tour, a, 1) === b;
  const firstEdgeIndex = positions[isForward ? a : b]!;
  const secondEdgeIndex = positions[isForward ? c : d]!;
  let left = Math.min(firstEdgeIndex, secondEdgeIndex) + 1;
  let right = Math.max(firstEdgeIndex, secondEdgeIndex);
  for (; left < right; left++, right--) {
    const leftNode = nodes[left]!;
    const rightNode = nodes[right]!;
    nodes[left] = rightNode;
    nodes[right] = leftNode;
    positions[rightNode] = left;
    positions[leftNode] = right;
  }
}
