import { groupBy } from '../collections.ts';
import type { Transaction } from '../db/transaction.ts';
import { getLocalDate } from '../domain/dates.ts';
import { listDoses } from '../domain/doses.ts';
import { calculateDoseAwards } from '../domain/points.ts';
import type { LocalDate, PointReason } from '../domain/records.ts';
import { listProfileMedications } from '../medications/repository.ts';
import { replaceAwards } from '../points/repository.ts';
import { listDoseLogsOn } from './repository.ts';

const REASONS: PointReason[] = ['medAllTaken'];

/** Recalculates `medAllTaken` on `dates`, after a change of either a log or a schedule. */
export async function updateDoseAwards(
  transaction: Transaction,
  accountId: string,
  profileId: string,
  dates: LocalDate[],
): Promise<void> {
  const [medications, logs] = await Promise.all([
    listProfileMedications(transaction, accountId, profileId),
    listDoseLogsOn(transaction, accountId, profileId, dates),
  ]);
  const logsByDate = groupBy(logs, ({ scheduledAt }) => getLocalDate(scheduledAt));
  const awards = [...logsByDate].flatMap(([date, dayLogs]) =>
    calculateDoseAwards(date, listDoses(medications, dayLogs, date)),
  );
  replaceAwards(transaction, accountId, { profileId, dates, reasons: REASONS }, awards);
}
