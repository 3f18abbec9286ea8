import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import type { Vital, VitalType } from '../../../server/src/domain/records';
import type { DateRange, Draft } from '../../lib/storage/types';
import {
  useStorePages,
  useStoreQuery,
  useStoreWrite,
  type StoreWrite,
} from '../store/useStoreQuery';

export function useVitals(
  profileId: string,
  type: VitalType,
  range: DateRange,
): UseQueryResult<Vital[]> {
  return useStoreQuery({
    key: ['vitals', type, range],
    profileId,
    topics: ['vitals'],
    read: (store) => store.listVitals(profileId, type, range),
  });
}

export function useLatestVital(profileId: string, type: VitalType): UseQueryResult<Vital | null> {
  return useStoreQuery({
    key: ['latestVital', type],
    profileId,
    topics: ['vitals'],
    read: (store) => store.getLatestVital(profileId, type),
  });
}

export function useVitalPages(profileId: string, type: VitalType): UseInfiniteQueryResult<Vital[]> {
  return useStorePages({
    key: ['vitalPages', type],
    profileId,
    topics: ['vitals'],
    readPage: (store, cursor) => store.getVitalPage(profileId, type, cursor),
  });
}

/** Adds several vitals in one write, such as a blood pressure and its pulse. */
export function useAddVitals(): StoreWrite<Draft<'vitals'>[], number> {
  return useStoreWrite((store, drafts) => store.saveRecords('vitals', drafts));
}
