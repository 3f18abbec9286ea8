import type { UseQueryResult } from '@tanstack/react-query';

import type { CheckResult } from '../../../server/src/domain/records';
import { useStoreQuery } from '../store/useStoreQuery';

export function useChecks(profileId: string): UseQueryResult<CheckResult[]> {
  return useStoreQuery({
    key: ['checks'],
    profileId,
    topics: ['checks'],
    read: (store) => store.listChecks(profileId),
  });
}
