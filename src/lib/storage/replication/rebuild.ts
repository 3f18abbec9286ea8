import { addDays, getLocalDate, listDates } from '../../../../server/src/domain/dates';
import { VITAL_TYPES } from '../../../../server/src/domain/records';
import type { Database } from '../database/database';
import type { Transaction } from '../database/transaction';
import { replaceCheckAwards } from '../derived/awards';
import { getMonth } from '../derived/dateIndex';
import {
  updateDoseLogDay,
  updateMealDay,
  updateMedicationDay,
  updateVitalDay,
} from '../derived/dayData';
import {
  getCheckList,
  getDoseLogDay,
  getMealDay,
  getMedicationList,
  getVitalDay,
  PROFILES,
} from '../records/partitions';
import { listStoredProfiles } from '../records/storedProfiles';
import { storeVersion } from '../records/storeVersion';
import { readDeletedParentIds, TOMBSTONE_PARTITIONS } from '../records/tombstones';

async function rebuildMonth(
  transaction: Transaction,
  profileId: string,
  month: string,
): Promise<void> {
  const firstDate = `${month}-01`;
  const dates = listDates(firstDate, addDays(firstDate, 30)).filter(
    (date) => getMonth(date) === month,
  );
  await transaction.prefetch(
    dates.flatMap((date) => [
      getMealDay(profileId, date),
      ...VITAL_TYPES.map((type) => getVitalDay(profileId, type, date)),
    ]),
  );
  const logs = await transaction.readAll(dates.map((date) => getDoseLogDay(profileId, date)));
  // The deletion of a medication finds its logs through an index, which can have been corrupt.
  const deletedIds = await readDeletedParentIds(transaction);
  for (const log of logs.filter(({ medicationId }) => deletedIds.has(medicationId))) {
    await storeVersion(transaction, { resource: 'dose-logs', id: log.id }, null, log);
  }
  const medicationIds = new Set(logs.map((log) => log.medicationId));
  for (const date of dates) {
    for (const type of VITAL_TYPES) await updateVitalDay(transaction, profileId, type, date);
    for (const id of medicationIds) await updateMedicationDay(transaction, profileId, id, date);
    await updateDoseLogDay(transaction, profileId, date);
    await updateMealDay(transaction, profileId, date);
  }
  await replaceCheckAwards(transaction, profileId, dates);
}

/**
 * Recalculates every index, summary and award from the records. It reads the whole store, so the
 * one pull that follows recovers every corrupt value. Saves can run between two months.
 */
export async function rebuildStore(database: Database): Promise<void> {
  await database.write(({ transaction }) =>
    transaction.prefetch([PROFILES, ...TOMBSTONE_PARTITIONS]),
  );
  for (const { profileId, months } of await database.read(listStoredProfiles)) {
    const checks = await database.write(async ({ transaction }) => {
      await transaction.prefetch([getMedicationList(profileId)]);
      return transaction.read(getCheckList(profileId));
    });
    const checkMonths = checks.map(({ takenAt }) => getMonth(getLocalDate(takenAt)));
    for (const month of new Set([...months, ...checkMonths])) {
      await database.write(({ transaction }) => rebuildMonth(transaction, profileId, month));
    }
  }
}
