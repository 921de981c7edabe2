import { sortReviewJobs } from '@utils/reviewReasons';

import { buildCompletedJob, TODAY } from './reviewFixtures';

const YESTERDAY = '2027-06-07';

function listReviewIds(...jobs) {
  return sortReviewJobs(
    jobs.map(job => buildCompletedJob(job)),
    TODAY,
  ).map(job => job.id);
}

it('orders open issues before flagged jobs and those before overdue jobs', () => {
  const ids = listReviewIds(
    { id: 'overdue', status: 'scheduled', date: YESTERDAY },
    { id: 'flagged', flagged: true },
    { id: 'issue', issues: [{ status: 'open' }] },
  );

  expect(ids).toEqual(['issue', 'flagged', 'overdue']);
});

it('orders jobs with one reason newest first', () => {
  const ids = listReviewIds(
    { id: 'older', flagged: true, date: YESTERDAY },
    { id: 'newer', flagged: true },
  );

  expect(ids).toEqual(['newer', 'older']);
});

it('lists a job that only lacks a pin last', () => {
  const ids = listReviewIds(
    { id: 'pin', flagged: true, flagReasons: ['pin_unconfirmed'] },
    { id: 'overdue', status: 'scheduled', date: YESTERDAY },
  );

  expect(ids).toEqual(['overdue', 'pin']);
});

it('lists a job with two reasons once', () => {
  expect(listReviewIds({ flagged: true, issues: [{ status: 'open' }] })).toEqual(['job']);
});

it.each([
  ['a verified job', { flagged: true, verifiedAt: '2027-06-08T15:00:00Z' }],
  ['a job whose issue is resolved', { issues: [{ status: 'resolved' }] }],
  ['a job scheduled for today', { status: 'scheduled' }],
  ['a flagged job that is still running', { status: 'in_progress', flagged: true }],
  ['a removed job of an earlier date', { status: 'scheduled', date: YESTERDAY, isRemoved: true }],
])('omits %s', (_description, job) => {
  expect(listReviewIds(job)).toEqual([]);
});
