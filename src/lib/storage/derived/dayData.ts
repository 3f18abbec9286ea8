import type { LocalDate, VitalType } from '../../../../server/src/domain/records';
import type { Transaction } from '../database/transaction';
import {
  getDoseLogDay,
  getDoseLogIndex,
  getMealDay,
  getMealIndex,
  getMedicationLogIndex,
  getVitalDay,
  getVitalIndex,
  getVitalSummaryMonth,
} from '../records/partitions';
import {
  AWARDED_VITAL_TYPES,
  updateDoseAwards,
  updateMealAwards,
  updateVitalAwards,
} from './awards';
import { updateDateIndex } from './dateIndex';
import { updateVitalSummary } from './vitalSummaries';

export async function updateVitalDay(
  transaction: Transaction,
  profileId: string,
  type: VitalType,
  date: LocalDate,
): Promise<void> {
  const index = getVitalIndex(profileId, type);
  await transaction.prefetch([index, getVitalSummaryMonth(profileId, type, date)]);
  const vitals = await transaction.read(getVitalDay(profileId, type, date));
  await updateDateIndex(transaction, index, date, vitals.length > 0);
  await updateVitalSummary(transaction, profileId, type, date);
  if (AWARDED_VITAL_TYPES.includes(type)) await updateVitalAwards(transaction, profileId, date);
}

export async function updateMealDay(
  transaction: Transaction,
  profileId: string,
  date: LocalDate,
): Promise<void> {
  const meals = await transaction.read(getMealDay(profileId, date));
  await updateDateIndex(transaction, getMealIndex(profileId), date, meals.length > 0);
  await updateMealAwards(transaction, profileId, date);
}

export async function updateMedicationDay(
  transaction: Transaction,
  profileId: string,
  medicationId: string,
  date: LocalDate,
): Promise<void> {
  const logs = await transaction.read(getDoseLogDay(profileId, date));
  const hasLogs = logs.some((log) => log.medicationId === medicationId);
  await updateDateIndex(transaction, getMedicationLogIndex(profileId, medicationId), date, hasLogs);
}

export async function updateDoseLogDay(
  transaction: Transaction,
  profileId: string,
  date: LocalDate,
): Promise<void> {
  const logs = await transaction.read(getDoseLogDay(profileId, date));
  await updateDateIndex(transaction, getDoseLogIndex(profileId), date, logs.length > 0);
  await updateDoseAwards(transaction, profileId, date);
}
