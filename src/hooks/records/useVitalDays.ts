import type { UseQueryResult } from '@tanstack/react-query';

import type { VitalType } from '../../../server/src/domain/records';
import { waitForNextFrame } from '../../lib/nextFrame';
import type { DateRange, VitalDaySummary } from '../../lib/storage/types';
import { listVitalDays, readVitalOverview, type VitalOverview } from '../../lib/vitals/vitalDays';
import { VITAL_DISPLAY_ORDER } from '../../lib/vitals/vitalTypes';
import { useStoreQuery } from '../store/useStoreQuery';

export function useVitalDays(
  profileId: string,
  type: VitalType,
  range: DateRange,
): UseQueryResult<VitalDaySummary[]> {
  return useStoreQuery({
    key: ['vitalDays', type, range],
    profileId,
    topics: type === 'water' ? ['vitals', 'meals'] : ['vitals'],
    read: (store) => listVitalDays(store, profileId, type, range),
  });
}

/** One overview per type, in display order. */
export function useVitalOverviews(
  profileId: string,
  range: DateRange,
): UseQueryResult<VitalOverview[]> {
  return useStoreQuery({
    key: ['vitalOverviews', range],
    profileId,
    topics: ['vitals', 'meals'],
    read: async (store) => {
      // Reading every type would delay the frame that closes a form after its save.
      await waitForNextFrame();
      return Promise.all(
        VITAL_DISPLAY_ORDER.map((type) => readVitalOverview(store, profileId, type, range)),
      );
    },
  });
}
