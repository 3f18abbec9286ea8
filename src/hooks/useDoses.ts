import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { Dose } from '../../server/src/domain/doses';
import type { DoseStatus } from '../../server/src/domain/records';
import { createDoseLogDraft, type DoseSlot } from '../lib/storage/doseLogs';
import type { DateRange } from '../lib/storage/types';
import { useServices } from './useServices';
import { useStoreMutation, useStoreQuery } from './useStoreQuery';

interface DoseStatusChange {
  doses: DoseSlot[];
  status: DoseStatus;
}

export function useDoses(profileId: string, range: DateRange): UseQueryResult<Dose[]> {
  return useStoreQuery({
    key: ['doses', range],
    profileId,
    topics: ['medications', 'dose-logs'],
    read: (store) => store.listDoses(profileId, range),
  });
}

export function useSetDoseStatus(
  profileId: string,
): UseMutationResult<void, Error, DoseStatusChange> {
  const { clock } = useServices();
  return useStoreMutation(async (store, { doses, status }) => {
    const drafts = doses.map((dose) =>
      createDoseLogDraft(profileId, dose, status, clock.getTime()),
    );
    await store.saveRecords('dose-logs', drafts);
  });
}
