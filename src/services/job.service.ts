import type { AxiosInstance } from 'axios';

import type {
  IssueWrite,
  Job,
  JobDetail,
  JobStatus,
  JobWrite,
  NoteWrite,
  Schemas,
} from '@typings/api';

type JobPage = Schemas['JobPage'];
type JobQuery = { yardId: string; status?: JobStatus; cursor?: string | null };

export async function fetchJob(api: AxiosInstance, jobId: string): Promise<JobDetail> {
  return (await api.get<JobDetail>(`/jobs/${jobId}`)).data;
}

export async function fetchReviewJobs(api: AxiosInstance): Promise<Job[]> {
  return (await api.get<{ items: Job[] }>('/jobs/review')).data.items;
}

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

export async function putJob(api: AxiosInstance, jobId: string, body: JobWrite): Promise<Job> {
  return (await api.put<Job>(`/jobs/${jobId}`, body)).data;
}

export async function putVerification(api: AxiosInstance, jobId: string): Promise<void> {
  await api.put(`/jobs/${jobId}/verification`);
}

export async function putNote(api: AxiosInstance, noteId: string, body: NoteWrite): Promise<void> {
  await api.put(`/notes/${noteId}`, body);
}

export async function putIssue(
  api: AxiosInstance,
  issueId: string,
  body: IssueWrite,
): Promise<void> {
  await api.put(`/issues/${issueId}`, body);
}

export async function putResolution(api: AxiosInstance, issueId: string): Promise<void> {
  await api.put(`/issues/${issueId}/resolution`);
}
