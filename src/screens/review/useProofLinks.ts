import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@hooks/useApi';
import { fetchProofLinks, type ProofLink } from '@services/proofLink.service';

function getQueryKey(jobId: string): string[] {
  return ['proofLinks', jobId];
}

export function useProofLinks(jobId: string): UseQueryResult<ProofLink[]> {
  const api = useApi();
  return useQuery({ queryKey: getQueryKey(jobId), queryFn: () => fetchProofLinks(api, jobId) });
}

/** Returns a function that reloads the links of `jobId`. It never rejects. */
export function useRefreshProofLinks(jobId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: getQueryKey(jobId) });
}
