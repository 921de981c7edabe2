import type { AxiosInstance } from 'axios';

import type { IssueWrite, Job, JobDetail, JobWrite, NoteWrite } from '@typings/api';

export async function fetchJob(api: AxiosInstance, jobId: string): Promise<JobDetail> {
  return (await api.get<JobDetail>(`/jobs/${jobId}`)).data;
}

export async function fetchReviewJobs(api: AxiosInstance): Promise<Job[]> {
  return (await api.get<{ items: Job[] }>('/jobs/review')).data.items;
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
