import type { Job, Route } from '@typings/api';
import { listUnfinishedJobs } from '@utils/unfinishedJobs';

const job = { yardId: 'yard', routeId: 'route', date: '2027-06-08', status: 'scheduled' } as Job;
const createRoute = (jobs: Job[]) => ({ id: 'route', jobs }) as Route;

describe('listUnfinishedJobs', () => {
  it('includes a job that is only queued', () => {
    expect(listUnfinishedJobs('yard', [createRoute([job])], [])).toEqual([job]);
  });

  it('omits a job whose removal is queued', () => {
    expect(listUnfinishedJobs('yard', [createRoute([])], [job])).toEqual([]);
  });

  it('includes a job on a date that the phone does not keep', () => {
    expect(listUnfinishedJobs('yard', [], [job])).toEqual([job]);
  });

  it('omits a skipped job', () => {
    expect(listUnfinishedJobs('yard', [createRoute([{ ...job, status: 'skipped' }])], [])).toEqual(
      [],
    );
  });
});
