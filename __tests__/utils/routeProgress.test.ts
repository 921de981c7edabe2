import { countJobs, findNextJob } from '@utils/routeProgress';

it('prefers the job in progress to an earlier scheduled one', () => {
  const jobs = [{ status: 'scheduled' }, { status: 'in_progress' }];
  expect(findNextJob(jobs)).toBe(jobs[1]);
});

it('passes over finished jobs', () => {
  const jobs = [{ status: 'completed' }, { status: 'skipped' }, { status: 'scheduled' }];
  expect(findNextJob(jobs)).toBe(jobs[2]);
});

it('counts a job in progress as remaining', () => {
  expect(countJobs([{ status: 'in_progress' }, { status: 'skipped' }]).remaining).toBe(1);
});

it('does not count a verified job as flagged', () => {
  const job = { status: 'completed', flagged: true, verifiedAt: '2027-06-08T10:00:00Z' };
  expect(countJobs([job]).flagged).toBe(0);
});
