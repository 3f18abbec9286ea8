import type { UseQueryResult } from '@tanstack/react-query';

import { formatLocalDate } from '../../../server/src/domain/dates';
import type { Medication } from '../../../server/src/domain/records';
import {
  saveMedication,
  stopMedication,
  type MedicationReference,
} from '../../lib/medication/medicationWrites';
import { hasEnded, type MedicationFields } from '../../lib/medication/scheduleChanges';
import { useStoreQuery, useStoreWrite, type StoreWrite } from '../store/useStoreQuery';
import { useServices } from '../useServices';
import { useToday } from '../useToday';

interface MedicationsByStatus {
  /** Includes those that start later. */
  current: Medication[];
  /** The latest start first. */
  ended: Medication[];
}

export function useMedications(profileId: string): UseQueryResult<Medication[]> {
  return useStoreQuery({
    key: ['medications'],
    profileId,
    topics: ['medications'],
    read: (store) => store.listMedications(profileId),
  });
}

export function useMedicationsByStatus(profileId: string): UseQueryResult<MedicationsByStatus> {
  const today = useToday();
  return useStoreQuery({
    key: ['medicationsByStatus', today],
    profileId,
    topics: ['medications', 'dose-logs'],
    keepPreviousData: true,
    async read(store) {
      const medications = await store.listMedications(profileId);
      const todayDoses = await store.listDoses(profileId, { from: today, to: today });
      const ended = medications.filter((medication) => hasEnded(medication, todayDoses, today));
      const current = medications.filter((medication) => !ended.includes(medication));
      return { current, ended: ended.reverse() };
    },
  });
}

export function useSaveMedication(reference: MedicationReference): StoreWrite<MedicationFields> {
  const { clock } = useServices();
  return useStoreWrite((store, fields) =>
    saveMedication(store, reference, fields, formatLocalDate(clock.getTime())),
  );
}

/** Resolves with the medication as it was before. */
export function useStopMedication(): StoreWrite<MedicationReference, Medication> {
  const { clock } = useServices();
  return useStoreWrite((store, reference) =>
    stopMedication(store, reference, formatLocalDate(clock.getTime())),
  );
}
