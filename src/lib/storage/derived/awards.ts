import { addDays, getLocalDate } from '../../../../server/src/domain/dates';
import { listDoses } from '../../../../server/src/domain/doses';
import {
  calculateCheckAwards,
  calculateDoseAwards,
  calculateMealAwards,
  calculateVitalAwards,
  type Award,
} from '../../../../server/src/domain/points';
import {
  POINT_REASONS,
  type LocalDate,
  type PointReason,
  type VitalType,
} from '../../../../server/src/domain/records';
import { compareStrings } from '../../collections';
import { sumPoints } from '../../points/awardDays';
import type { Transaction } from '../database/transaction';
import {
  getAwardIndex,
  getAwardMonth,
  getCheckList,
  getDoseLogDay,
  getMealDay,
  getMedicationList,
  getMonthTotals,
  getVitalDay,
} from '../records/partitions';
import { getMonth, updateDateIndex } from './dateIndex';

export const AWARDED_VITAL_TYPES: readonly VitalType[] = ['steps', 'bpSys_bpDia'];

export const VITAL_REASONS: PointReason[] = ['steps5000', 'steps8000', 'bpMeasured'];

function compareAwards(left: Award, right: Award): number {
  return (
    compareStrings(left.date, right.date) ||
    POINT_REASONS.indexOf(left.reason) - POINT_REASONS.indexOf(right.reason)
  );
}

/** Makes `dayAwards` the only awards of `date` that have one of `reasons`. */
async function replaceAwards(
  transaction: Transaction,
  profileId: string,
  date: LocalDate,
  reasons: PointReason[],
  dayAwards: Award[],
): Promise<void> {
  const partition = getAwardMonth(profileId, date);
  await transaction.prefetch([partition, getMonthTotals(profileId), getAwardIndex(profileId)]);
  const keptAwards = (await transaction.read(partition)).filter(
    (award) => award.date !== date || !reasons.includes(award.reason),
  );
  const awards = [...keptAwards, ...dayAwards].sort(compareAwards);
  await transaction.update(partition, () => awards);

  const month = getMonth(date);
  const points = sumPoints(awards);
  await transaction.update(getMonthTotals(profileId), (totals) =>
    [...totals.filter((total) => total.month !== month), { month, points }]
      .filter((total) => total.points > 0)
      .sort((left, right) => compareStrings(left.month, right.month)),
  );
  const hasAwards = awards.some((award) => award.date === date);
  await updateDateIndex(transaction, getAwardIndex(profileId), date, hasAwards);
}

export async function updateVitalAwards(
  transaction: Transaction,
  profileId: string,
  date: LocalDate,
): Promise<void> {
  const vitals = await transaction.readAll(
    AWARDED_VITAL_TYPES.map((type) => getVitalDay(profileId, type, date)),
  );
  const awards = calculateVitalAwards(date, vitals);
  await replaceAwards(transaction, profileId, date, VITAL_REASONS, awards);
}

export async function updateDoseAwards(
  transaction: Transaction,
  profileId: string,
  date: LocalDate,
): Promise<void> {
  const medications = await transaction.read(getMedicationList(profileId));
  const logs = await transaction.read(getDoseLogDay(profileId, date));
  const awards = calculateDoseAwards(date, listDoses(medications, logs, date));
  await replaceAwards(transaction, profileId, date, ['medAllTaken'], awards);
}

export async function updateMealAwards(
  transaction: Transaction,
  profileId: string,
  date: LocalDate,
): Promise<void> {
  const awards = calculateMealAwards(date, await transaction.read(getMealDay(profileId, date)));
  await replaceAwards(transaction, profileId, date, ['mealLogged'], awards);
}

export async function replaceCheckAwards(
  transaction: Transaction,
  profileId: string,
  dates: LocalDate[],
): Promise<void> {
  const awards = calculateCheckAwards(await transaction.read(getCheckList(profileId)));
  for (const date of new Set(dates)) {
    const dayAwards = awards.filter((award) => award.date === date);
    await replaceAwards(transaction, profileId, date, ['checkDone'], dayAwards);
  }
}

/** Covers `editedDates` and every later check, because an award depends on the earlier ones. */
export async function updateCheckAwards(
  transaction: Transaction,
  profileId: string,
  editedDates: LocalDate[],
): Promise<void> {
  const firstDate = editedDates.reduce((first, date) => (date < first ? date : first));
  // In another time zone, a later check can have a date up to two days earlier.
  const fromDate = addDays(firstDate, -2);
  const laterDates = (await transaction.read(getCheckList(profileId)))
    .map((check) => getLocalDate(check.takenAt))
    .filter((date) => date >= fromDate);
  await replaceCheckAwards(transaction, profileId, [...editedDates, ...laterDates]);
}
