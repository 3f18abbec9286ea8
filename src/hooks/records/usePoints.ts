import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import type { Award } from '../../../server/src/domain/points';
import type { DateRange, PointsOverview } from '../../lib/storage/types';
import { useStorePages, useStoreQuery } from '../store/useStoreQuery';

export function useAwards(profileId: string, range: DateRange): UseQueryResult<Award[]> {
  return useStoreQuery({
    key: ['awards', range],
    profileId,
    topics: ['points'],
    read: (store) => store.listAwards(profileId, range),
  });
}

export function useAwardPages(profileId: string): UseInfiniteQueryResult<Award[]> {
  return useStorePages({
    key: ['awardPages'],
    profileId,
    topics: ['points'],
    readPage: (store, cursor) => store.getAwardPage(profileId, cursor),
  });
}

export function usePointTotal(profileId: string): UseQueryResult<number> {
  return useStoreQuery({
    key: ['pointTotal'],
    profileId,
    topics: ['points'],
    read: (store) => store.getPointTotal(profileId),
  });
}

export function usePointsOverview(profileId: string): UseQueryResult<PointsOverview> {
  return useStoreQuery({
    key: ['pointsOverview'],
    profileId,
    topics: ['points'],
    read: (store) => store.getPointsOverview(profileId),
  });
}
