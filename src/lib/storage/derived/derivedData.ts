import { getLocalDate } from '../../../../server/src/domain/dates';
import { listScheduledTimes } from '../../../../server/src/domain/doses';
import type {
  CheckResult,
  DoseLog,
  LocalDate,
  Meal,
  Medication,
  RecordByResource,
  Resource,
  Vital,
} from '../../../../server/src/domain/records';
import { removeDuplicates } from '../../collections';
import type { Transaction } from '../database/transaction';
import { getDoseLogDay, getDoseLogIndex } from '../records/partitions';
import type { RecordEdit } from '../records/recordEdits';
import { getRecordPartition } from '../records/recordLocations';
import { updateCheckAwards, updateDoseAwards } from './awards';
import { listIndexedDates } from './dateIndex';
import { updateDoseLogDay, updateMealDay, updateMedicationDay, updateVitalDay } from './dayData';

type Updater<T> = (transaction: Transaction, edits: RecordEdit<T>[]) => Promise<void>;

function listVersions<T>(edits: RecordEdit<T>[]): T[] {
  return edits.flatMap(({ before, after }) => [before, after]).filter((record) => record !== null);
}

/** One edited record of each partition that `edits` changed. */
function selectOnePerPartition<R extends Resource>(
  resource: R,
  edits: RecordEdit<RecordByResource[R]>[],
): RecordByResource[R][] {
  const getKey = (record: RecordByResource[R]): string => getRecordPartition(resource, record).key;
  return removeDuplicates(listVersions(edits), getKey);
}

const updateVitalData: Updater<Vital> = async (transaction, edits) => {
  for (const { profileId, type, measuredAt } of selectOnePerPartition('vitals', edits)) {
    await updateVitalDay(transaction, profileId, type, getLocalDate(measuredAt));
  }
};

const updateMealData: Updater<Meal> = async (transaction, edits) => {
  for (const { profileId, eatenAt } of selectOnePerPartition('meals', edits)) {
    await updateMealDay(transaction, profileId, getLocalDate(eatenAt));
  }
};

const updateDoseLogData: Updater<DoseLog> = async (transaction, edits) => {
  for (const { profileId, medicationId, scheduledAt } of listVersions(edits)) {
    await updateMedicationDay(transaction, profileId, medicationId, getLocalDate(scheduledAt));
  }
  for (const { profileId, scheduledAt } of selectOnePerPartition('dose-logs', edits)) {
    await updateDoseLogDay(transaction, profileId, getLocalDate(scheduledAt));
  }
};

function isScheduleChangedOn({ before, after }: RecordEdit<Medication>, date: LocalDate): boolean {
  const formatTimes = (medication: Medication | null): string =>
    medication ? listScheduledTimes(medication, date).join() : '';
  return formatTimes(before) !== formatTimes(after);
}

const updateMedicationData: Updater<Medication> = async (transaction, edits) => {
  for (const { profileId } of selectOnePerPartition('medications', edits)) {
    const profileEdits = edits.filter(
      ({ before, after }) => (before ?? after)?.profileId === profileId,
    );
    // A day without logs earns nothing under any schedule.
    const dates = (await listIndexedDates(transaction, getDoseLogIndex(profileId))).filter((date) =>
      profileEdits.some((edit) => isScheduleChangedOn(edit, date)),
    );
    await transaction.prefetch(dates.map((date) => getDoseLogDay(profileId, date)));
    for (const date of dates) await updateDoseAwards(transaction, profileId, date);
  }
};

const updateCheckData: Updater<CheckResult> = async (transaction, edits) => {
  for (const { profileId } of selectOnePerPartition('checks', edits)) {
    const editedDates = listVersions(edits)
      .filter((check) => check.profileId === profileId)
      .map((check) => getLocalDate(check.takenAt));
    await updateCheckAwards(transaction, profileId, editedDates);
  }
};

const UPDATERS: { [R in Resource]?: Updater<RecordByResource[R]> } = {
  medications: updateMedicationData,
  vitals: updateVitalData,
  'dose-logs': updateDoseLogData,
  meals: updateMealData,
  checks: updateCheckData,
};

/** Recalculates the date indexes, day summaries and awards that depend on the edited records. */
export async function updateDerivedData<R extends Resource>(
  transaction: Transaction,
  resource: R,
  edits: RecordEdit<RecordByResource[R]>[],
): Promise<void> {
  await UPDATERS[resource]?.(transaction, edits);
}
