import type { LocalDate, Vital, VitalType } from '../../../../server/src/domain/records';
import { selectDaySteps } from '../../../../server/src/domain/vitals';
import { calculateSum, compareStrings } from '../../collections';
import type { Transaction } from '../database/transaction';
import { getVitalDay, getVitalSummaryMonth } from '../records/partitions';
import type { VitalDaySummary } from '../types';

function calculateDayValue(type: VitalType, vitals: readonly Vital[]): number {
  if (type === 'steps') return selectDaySteps(vitals)?.value1 ?? 0;
  const sum = calculateSum(vitals.map((vital) => vital.value1));
  return type === 'water' ? sum : sum / vitals.length;
}

function summarizeDay(type: VitalType, date: LocalDate, vitals: readonly Vital[]): VitalDaySummary {
  const values1 = vitals.map((vital) => vital.value1);
  const values2 = vitals.flatMap((vital) => vital.value2 ?? []);
  return {
    date,
    count: vitals.length,
    value1: calculateDayValue(type, vitals),
    value2: values2.length > 0 ? calculateSum(values2) / values2.length : null,
    min: Math.min(...values1),
    max: Math.max(...values1),
  };
}

export async function updateVitalSummary(
  transaction: Transaction,
  profileId: string,
  type: VitalType,
  date: LocalDate,
): Promise<void> {
  const vitals = await transaction.read(getVitalDay(profileId, type, date));
  const daySummaries = vitals.length > 0 ? [summarizeDay(type, date, vitals)] : [];
  await transaction.update(getVitalSummaryMonth(profileId, type, date), (summaries) =>
    [...summaries.filter((summary) => summary.date !== date), ...daySummaries].sort((left, right) =>
      compareStrings(left.date, right.date),
    ),
  );
}
