import { reassignSchedules } from '@utils/regularYards';

import { buildScheduledYard } from './planningFixtures';

const reassignToTasha = yards =>
  reassignSchedules(yards, { fromMowerId: 'luis', toMowerId: 'tasha' });

it('keeps the day, interval and pause of each yard', () => {
  const schedule = { weekday: 4, intervalWeeks: 2, isPaused: true };

  expect(reassignToTasha([buildScheduledYard('a', schedule)])).toMatchObject([
    { schedule: { ...schedule, mowerId: 'tasha' } },
  ]);
});

it("numbers the yards in their order, after the new mower's own on that weekday", () => {
  const yards = [
    buildScheduledYard('own', { mowerId: 'tasha', sequence: 5 }),
    buildScheduledYard('otherDay', { mowerId: 'tasha', weekday: 3, sequence: 9 }),
    buildScheduledYard('second', { sequence: 2 }),
    buildScheduledYard('first', { sequence: 1 }),
  ];

  expect(reassignToTasha(yards)).toMatchObject([
    { id: 'first', schedule: { sequence: 6 } },
    { id: 'second', schedule: { sequence: 7 } },
  ]);
});

it('leaves an archived yard alone', () => {
  expect(reassignToTasha([{ ...buildScheduledYard('a'), archived: true }])).toEqual([]);
});
