import { getLocalDate } from '../../../../server/src/domain/dates';
import {
  VITAL_TYPES,
  type LocalDate,
  type RecordByResource,
  type Resource,
} from '../../../../server/src/domain/records';
import type { Partition } from '../database/transaction';
import {
  getCheckList,
  getDoseLogDay,
  getMealDay,
  getMedicationList,
  getVitalDay,
  PROFILES,
} from './partitions';

interface Locator<T> {
  getPartition(record: T): Partition<T>;
  listPartitions(profileId: string, dates: LocalDate[], record: T | null): Partition<T>[];
}

const LOCATORS: { [R in Resource]: Locator<RecordByResource[R]> } = {
  profiles: {
    getPartition: () => PROFILES,
    listPartitions: () => [PROFILES],
  },
  medications: {
    getPartition: (medication) => getMedicationList(medication.profileId),
    listPartitions: (profileId) => [getMedicationList(profileId)],
  },
  checks: {
    getPartition: (check) => getCheckList(check.profileId),
    listPartitions: (profileId) => [getCheckList(profileId)],
  },
  vitals: {
    getPartition: (vital) =>
      getVitalDay(vital.profileId, vital.type, getLocalDate(vital.measuredAt)),
    listPartitions: (profileId, dates, vital) =>
      (vital ? [vital.type] : VITAL_TYPES).flatMap((type) =>
        dates.map((date) => getVitalDay(profileId, type, date)),
      ),
  },
  'dose-logs': {
    getPartition: (log) => getDoseLogDay(log.profileId, getLocalDate(log.scheduledAt)),
    listPartitions: (profileId, dates) => dates.map((date) => getDoseLogDay(profileId, date)),
  },
  meals: {
    getPartition: (meal) => getMealDay(meal.profileId, getLocalDate(meal.eatenAt)),
    listPartitions: (profileId, dates) => dates.map((date) => getMealDay(profileId, date)),
  },
};

export function getRecordPartition<R extends Resource>(
  resource: R,
  record: RecordByResource[R],
): Partition<RecordByResource[R]> {
  return LOCATORS[resource].getPartition(record);
}

/** The partitions that can hold a copy of a record that has had `dates`. */
export function listCandidatePartitions<R extends Resource>(
  resource: R,
  profileId: string,
  dates: LocalDate[],
  record: RecordByResource[R] | null,
): Partition<RecordByResource[R]>[] {
  return LOCATORS[resource].listPartitions(profileId, dates, record);
}

/** The ids of the profile and the medication that `record` belongs to. */
export function listParentIds(record: RecordByResource[Resource]): string[] {
  if ('medicationId' in record) return [record.profileId, record.medicationId];
  return 'profileId' in record ? [record.profileId] : [];
}

export function getProfileId(record: RecordByResource[Resource]): string {
  return 'profileId' in record ? record.profileId : record.id;
}
