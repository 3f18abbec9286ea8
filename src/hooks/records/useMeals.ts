import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import type { Meal } from '../../../server/src/domain/records';
import type { DateRange } from '../../lib/storage/types';
import { useStorePages, useStoreQuery } from '../store/useStoreQuery';

export function useMeals(profileId: string, range: DateRange): UseQueryResult<Meal[]> {
  return useStoreQuery({
    key: ['meals', range],
    profileId,
    topics: ['meals'],
    read: (store) => store.listMeals(profileId, range),
  });
}

export function useMealPages(profileId: string): UseInfiniteQueryResult<Meal[]> {
  return useStorePages({
    key: ['mealPages'],
    profileId,
    topics: ['meals'],
    readPage: (store, cursor) => store.getMealPage(profileId, cursor),
  });
}
