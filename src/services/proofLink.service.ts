import type { AxiosInstance } from 'axios';

import type { Schemas } from '@typings/api';

export type ProofLink = Schemas['ProofLink'];
type CreatedProofLink = Schemas['CreatedProofLink'];

export async function fetchProofLinks(api: AxiosInstance, jobId: string): Promise<ProofLink[]> {
  const { data } = await api.get<Schemas['ProofLinkList']>(`/jobs/${jobId}/proof-links`);
  return data.items;
}

export async function createProofLink(
  api: AxiosInstance,
  jobId: string,
): Promise<CreatedProofLink> {
  const { data } = await api.post<CreatedProofLink>(`/jobs/${jobId}/proof-links`);
  return data;
}

export async function revokeProofLink(api: AxiosInstance, linkId: string): Promise<void> {
  await api.delete(`/proof-links/${linkId}`);
}
