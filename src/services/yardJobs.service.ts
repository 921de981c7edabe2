import type { AxiosInstance } from 'axios';

import type { Job, JobStatus, Schemas } from '@typings/api';

type JobPage = Schemas['JobPage'];
type JobQuery = { yardId: string; status?: JobStatus; cursor?: string | null };

export async function fetchYardJobs(api: AxiosInstance, params: JobQuery): Promise<JobPage> {
  return (await api.get<JobPage>('/jobs', { params })).data;
}

export async function fetchUnfinishedJobs(api: AxiosInstance, yardId: string): Promise<Job[]> {
  const pages = await Promise.all([
    fetchYardJobs(api, { yardId, status: 'in_progress' }),
    fetchYardJobs(api, { yardId, status: 'scheduled' }),
  ]);
  return pages.flatMap(page => page.items);
}
