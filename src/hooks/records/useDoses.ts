import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { addDays } from '../../../server/src/domain/dates';
import type { Dose } from '../../../server/src/domain/doses';
import type { DoseLog, DoseStatus, LocalDate } from '../../../server/src/domain/records';
import { createDayPlan, type DayPlan } from '../../lib/medication/dayPlan';
import { createDoseLogDraft, type DoseSlot } from '../../lib/medication/doseLogs';
import type { DateRange } from '../../lib/storage/types';
import { useSession } from '../session/useSession';
import { useStoreQuery, type StoreWrite } from '../store/useStoreQuery';
import { useServices } from '../useServices';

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

export function useDayPlan(profileId: string, date: LocalDate): UseQueryResult<DayPlan> {
  return useStoreQuery({
    key: ['dayPlan', date],
    profileId,
    topics: ['medications', 'dose-logs'],
    read: async (store) =>
      createDayPlan(
        await store.listMedications(profileId),
        await store.listDoses(profileId, { from: addDays(date, -1), to: date }),
        date,
      ),
  });
}

export function useLastTakenLog(
  profileId: string,
  medicationId: string,
): UseQueryResult<DoseLog | null> {
  return useStoreQuery({
    key: ['lastTakenLog', medicationId],
    profileId,
    topics: ['dose-logs'],
    read: (store) => store.getLastTakenLog(profileId, medicationId),
  });
}

/** The function keeps its identity, so that memoized dose rows can depend on it. */
export function useSetDoseStatus(profileId: string): StoreWrite<DoseStatusChange> {
  const { clock } = useServices();
  const { store } = useSession();
  return useCallback(
    async ({ doses, status }) => {
      const drafts = doses.map((dose) =>
        createDoseLogDraft(profileId, dose, status, clock.getTime()),
      );
      await store.saveRecords('dose-logs', drafts);
    },
    [store, clock, profileId],
  );
}
