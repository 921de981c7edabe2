import fc from 'fast-check';

import { runScenario } from './simulation/runScenario';
import { scenario } from './simulation/steps';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 24);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_TIMEOUT_MS = 60_000;
/** A run mostly waits for the server, so several go at once, each series with its own seed. */
const SERIES_COUNT = 4;

function runSeries(seriesIndex: number) {
  return fc.assert(fc.asyncProperty(scenario, runScenario), {
    numRuns: Math.ceil(RUN_COUNT / SERIES_COUNT),
    seed: SEED * SERIES_COUNT + seriesIndex,
    // A seed fixes the steps but not the timing of requests, so shrinking would be unreliable.
    endOnFailure: true,
    includeErrorInReport: true,
  });
}

test(
  `confirmed work reaches the server exactly once in ${RUN_COUNT} random days with faults`,
  async () => {
    const series = Array.from({ length: SERIES_COUNT }, (_value, index) => runSeries(index));
    // The test must not end at the first failure while other series still use the server.
    await Promise.allSettled(series);
    await Promise.all(series);
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
