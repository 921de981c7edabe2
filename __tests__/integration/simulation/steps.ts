import fc from 'fast-check';

const DAY_MS = 86_400_000;

const FAULT_NAMES = [
  'dropRequest',
  'dropResponse',
  'hang',
  'delayResponse',
  'internalError',
  'badGateway',
  'captivePortal',
  'expiredToken',
  'none',
] as const;

export type FaultName = (typeof FAULT_NAMES)[number];

/** Something that happens to a phone just before its user acts. */
const incident = fc.oneof(
  { weight: 3, arbitrary: fc.constant({ type: 'none' as const }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('faults' as const),
      /** Applied to the phone's requests in rotation, until its network changes again. */
      names: fc.array(fc.constantFrom(...FAULT_NAMES), { minLength: 1, maxLength: 4 }),
    }),
  },
  { weight: 2, arbitrary: fc.constant({ type: 'toggleSignal' as const }) },
  { weight: 2, arbitrary: fc.constant({ type: 'stalePull' as const }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('crash' as const),
      writeCount: fc.integer({ min: 1, max: 10 }),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('clockSkew' as const),
      skewMs: fc.constantFrom(-DAY_MS, 0, DAY_MS),
    }),
  },
);

const step = fc.record({
  /** 0 is the admin; 1 and 2 are the mowers. */
  actorIndex: fc.nat(2),
  /** Select the action and its targets among those that the phone offers at that moment. */
  choices: fc.tuple(fc.nat(999), fc.nat(999), fc.nat(999)),
  incident,
  /** When false, the next step overlaps the sync that this one starts. */
  shouldWaitForSync: fc.boolean(),
});

export const scenario = fc.noBias(fc.array(step, { minLength: 10, maxLength: 30, size: 'max' }));

export type Step = typeof step extends fc.Arbitrary<infer T> ? T : never;

export function selectChoice<T>(options: T[], choice: number): T | undefined {
  return options[choice % options.length];
}
