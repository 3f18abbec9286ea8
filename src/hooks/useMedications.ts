import type { UseQueryResult } from '@tanstack/react-query';

import type { Medication } from '../../server/src/domain/records';
import { useStoreQuery } from './useStoreQuery';

export function useMedications(profileId: string): UseQueryResult<Medication[]> {
  return useStoreQuery({
    key: ['medications'],
    profileId,
    topics: ['medications'],
    read: (store) => store.listMedications(profileId),
  });
}
