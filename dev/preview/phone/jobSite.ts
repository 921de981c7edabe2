import { navigationRef } from '@navigation/navigationRef';
import type { Coordinates } from '@services/device/types';

import { DEFAULT_COORDINATES } from '../../fakes/createFakeDevice';
import type { Bytes } from '../../fakes/files';
import { API_PATH } from '../launchOptions';

type JobSite = { yardId: string; lat: number | null; lng: number | null; isStarted: boolean };

// A job started in airplane mode is still scheduled on the server.
const locatedJobIds = new Set<string | null>();

function getOpenJobId(): string | null {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Job' ? route.params.jobId : null;
}

/** Bypasses the fake network, because the camera and GPS also work in airplane mode. */
async function fetchJobSite(jobId: string | null): Promise<JobSite | null> {
  return jobId ? (await fetch(`${API_PATH}/dev/job-sites/${jobId}`)).json() : null;
}

export async function getYardCoordinates(): Promise<Coordinates> {
  const jobId = getOpenJobId();
  locatedJobIds.add(jobId);
  const site = await fetchJobSite(jobId);
  return { lat: site?.lat ?? DEFAULT_COORDINATES.lat, lng: site?.lng ?? DEFAULT_COORDINATES.lng };
}

/** Returns a drawing of the open job's yard: overgrown before Start, mowed after it. */
export async function getPhotoBytes(): Promise<Bytes> {
  const jobId = getOpenJobId();
  const site = await fetchJobSite(jobId);
  const query = new URLSearchParams({
    seed: site?.yardId ?? 'unknown',
    isMowed: String(site?.isStarted || locatedJobIds.has(jobId)),
  });
  const response = await fetch(`${API_PATH}/dev/lawn?${query}`);
  return new Uint8Array(await response.arrayBuffer());
}
