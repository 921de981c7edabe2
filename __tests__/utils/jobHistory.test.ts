import { listJobHistory } from '@utils/jobHistory';

import { buildCompletedJob } from './reviewFixtures';

function listHistoryTypes(eventTypes, overrides = {}) {
  const job = buildCompletedJob({ events: eventTypes.map(type => ({ type })), ...overrides });
  return listJobHistory(job).map(entry => entry.type);
}

it("derives the history from the job's fields before its events have loaded", () => {
  expect(listHistoryTypes([])).toEqual(['started', 'completed']);
});

it('appends a verification that is still queued', () => {
  const types = listHistoryTypes(['started', 'completed'], { verifiedAt: '2027-06-08T15:00:00Z' });

  expect(types).toEqual(['started', 'completed', 'verified']);
});

it('shows a second start after a reset', () => {
  const types = listHistoryTypes(['started', 'skipped', 'reset'], { completedAt: null });

  expect(types).toEqual(['started', 'skipped', 'reset', 'started']);
});
