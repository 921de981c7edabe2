import {
  type FetchQueryOptions,
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useEffect, useState } from 'react';

import { useApi } from '@hooks/useApi';
import { geocodeAddress, type GeocodeResult } from '@services/geocode.service';
import { MAX_ADDRESS_LENGTH } from '@utils/yardForm';

export type LookupStatus = 'idle' | 'pending' | 'failed' | 'answered';

type Geocode = {
  status: LookupStatus;
  /** While the next lookup is pending, the previous answer stays, so the map does not blink. */
  result: GeocodeResult | undefined;
  /** Looks up the current address without the debounce. Resolves to undefined on a failure. */
  fetchResult: () => Promise<GeocodeResult | undefined>;
};

const DEBOUNCE_MS = 400;
const STALE_TIME_MS = 60_000;

function createLookup(api: AxiosInstance, address: string): FetchQueryOptions<GeocodeResult> {
  return {
    queryKey: ['geocode', address],
    queryFn: () => geocodeAddress(api, address),
    staleTime: STALE_TIME_MS,
  };
}

/** Looks up `typedAddress` whenever typing pauses. */
export function useGeocode(typedAddress: string, { isEnabled }: { isEnabled: boolean }): Geocode {
  const api = useApi();
  const queryClient = useQueryClient();
  const address = typedAddress.trim().slice(0, MAX_ADDRESS_LENGTH);
  const [debouncedAddress, setDebouncedAddress] = useState(address);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedAddress(address), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [address]);

  const isActive = isEnabled && address !== '';
  const query = useQuery({
    ...createLookup(api, debouncedAddress),
    enabled: isActive && debouncedAddress === address,
    placeholderData: keepPreviousData,
  });

  function fetchResult(): Promise<GeocodeResult | undefined> {
    return queryClient.fetchQuery(createLookup(api, address)).catch(() => undefined);
  }

  function getStatus(): LookupStatus {
    if (!isActive) {
      return 'idle';
    }
    if (debouncedAddress !== address || query.isFetching) {
      return 'pending';
    }
    return query.isSuccess ? 'answered' : 'failed';
  }

  return { status: getStatus(), result: isActive ? query.data : undefined, fetchResult };
}
