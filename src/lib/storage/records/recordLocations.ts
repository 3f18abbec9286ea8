import { getLocalDate } from '../../../../server/src/domain/dates';
import {
  VITAL_TYPES,
  type LocalDate,
  type RecordByResource,
  type Resource,
} from '../../../../server/src/domain/records';
import type { Partition, Transaction } from '../database/transaction';
import { listIndexedDates, type DateIndex } from '../derived/dateIndex';
import {
  getCheckList,
  getDoseLogDay,
  getMealDay,
  getMealIndex,
  getMedicationList,
  getVitalDay,
  getVitalIndex,
  PROFILES,
} from './partitions';

interface Locator<T> {
  getPartition(record: T): Partition<T>;
  /** Only where an edit can move a record to another date's partition. */
  getDateIndex?(record: T): DateIndex;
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
    getDateIndex: (vital) => getVitalIndex(vital.profileId, vital.type),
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
    getDateIndex: (meal) => getMealIndex(meal.profileId),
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

/** Searches every date for `record`'s id. It reads the whole history, so it is a last resort. */
export async function searchPartitions<R extends Resource>(
  transaction: Transaction,
  resource: R,
  record: RecordByResource[R],
): Promise<Partition<RecordByResource[R]>[]> {
  const index = LOCATORS[resource].getDateIndex?.(record);
  const dates = index ? await listIndexedDates(transaction, index) : [];
  const partitions = listCandidatePartitions(resource, getProfileId(record), dates, record);
  const copies = (await transaction.readAll(partitions)).filter(({ id }) => id === record.id);
  return copies.map((copy) => getRecordPartition(resource, copy));
}

/** The ids of the profile and the medication that `record` belongs to. */
export function listParentIds(record: RecordByResource[Resource]): string[] {
  if ('medicationId' in record) return [record.profileId, record.medicationId];
  return 'profileId' in record ? [record.profileId] : [];
}

export function getProfileId(record: RecordByResource[Resource]): string {
  return 'profileId' in record ? record.profileId : record.id;
}
