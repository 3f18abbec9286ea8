import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Profile } from '../../../server/src/domain/records';
import {
  getClinicalCacheKey,
  type ClinicalCache,
  type ClinicalData,
} from '../../lib/clinical/cache';
import { refreshClinicalCache } from '../../lib/clinical/refreshCache';
import { useSession } from '../session/useSession';
import { useDocument } from '../store/useDocument';
import { useServices } from '../useServices';
import { useProfiles } from './useProfiles';

interface ClinicalCacheState {
  /** `null` unless it was fetched with the profile's current link code. */
  cache: ClinicalCache | null;
  query: UseQueryResult<unknown>;
}

/** Holds the code that the server last refused, in memory only. */
function getRefusedCodeKey(profileId: string): string[] {
  return [profileId, 'clinicalRefusedCode'];
}

/** Reads the device only. */
export function useClinicalCache(profileId: string): ClinicalCacheState {
  // A profile in a route parameter is a copy, whose code may have changed since.
  const code = useProfiles().data?.find(({ id }) => id === profileId)?.clinicalLinkCode;
  const query = useDocument(getClinicalCacheKey(profileId));
  const refusedCode = useQuery({ queryKey: getRefusedCodeKey(profileId), queryFn: skipToken }).data;
  if (code && code === refusedCode) return { cache: { code, data: null }, query };
  return { cache: query.data && query.data.code === code ? query.data : null, query };
}

export function useClinicalData(profile: Pick<Profile, 'id'>): ClinicalData | null {
  return useClinicalCache(profile.id).cache?.data ?? null;
}

export interface ClinicalRefresh {
  isRefreshing: boolean;
  /** The failure of the last refresh. */
  error: Error | null;
  /** Does nothing if a refresh succeeded within `maxAgeMs`. It never rejects. */
  refreshCache(maxAgeMs?: number): Promise<void>;
}

/** Every caller for one profile and code shares one request and its state. */
export function useClinicalRefresh({ id, clinicalLinkCode }: Profile): ClinicalRefresh {
  const { store, client } = useSession();
  const { clock } = useServices();
  const queryClient = useQueryClient();

  const getQueryOptions = useCallback(
    () => ({
      queryKey: [id, 'clinicalRefresh', clinicalLinkCode],
      async queryFn(): Promise<null> {
        const setRefusedCode = (code: string | null): void =>
          void queryClient.setQueryData(getRefusedCodeKey(id), code);
        await refreshClinicalCache({ store, client, clock, setRefusedCode }, id);
        return null;
      },
    }),
    [id, clinicalLinkCode, store, client, clock, queryClient],
  );
  const { isFetching, error } = useQuery({ ...getQueryOptions(), enabled: false });
  const refreshCache = useCallback(
    (maxAgeMs = 0) => queryClient.prefetchQuery({ ...getQueryOptions(), staleTime: maxAgeMs }),
    [queryClient, getQueryOptions],
  );

  return { isRefreshing: isFetching, error, refreshCache };
}
