import fc from 'fast-check';

import { runScenario } from './simulation/runScenario';
import { scenario } from './simulation/steps';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 20);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_TIMEOUT_MS = 60_000;

test(
  `confirmed work reaches the server exactly once in ${RUN_COUNT} random days with faults`,
  () =>
    fc.assert(fc.asyncProperty(scenario, runScenario), {
      numRuns: RUN_COUNT,
      seed: SEED,
      // A seed fixes the steps but not the timing of requests, so shrinking would be unreliable.
      endOnFailure: true,
      includeErrorInReport: true,
    }),
  RUN_COUNT * RUN_TIMEOUT_MS,
);
