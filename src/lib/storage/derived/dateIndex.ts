import { z } from 'zod';

import type { LocalDate } from '../../../../server/src/domain/records';
import { compareStrings } from '../../collections';
import type { Partition, Transaction } from '../database/transaction';

export const indexedMonthSchema = z.object({ month: z.string(), days: z.array(z.number()) });

type IndexedMonth = z.infer<typeof indexedMonthSchema>;

/** The dates on which a collection has items, as days of the month per `YYYY-MM`, ascending. */
export type DateIndex = Partition<IndexedMonth>;

export function getMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

function expandMonths(months: readonly IndexedMonth[]): LocalDate[] {
  return months.flatMap(({ month, days }) =>
    days.map((day) => `${month}-${String(day).padStart(2, '0')}`),
  );
}

export async function listIndexedDates(
  transaction: Transaction,
  index: DateIndex,
): Promise<LocalDate[]> {
  return expandMonths(await transaction.read(index));
}

export async function listLatestDates(
  transaction: Transaction,
  index: DateIndex,
  dateCount: number,
): Promise<LocalDate[]> {
  return expandMonths((await transaction.read(index)).slice(-dateCount)).slice(-dateCount);
}

export async function updateDateIndex(
  transaction: Transaction,
  index: DateIndex,
  date: LocalDate,
  hasItems: boolean,
): Promise<void> {
  const month = getMonth(date);
  const day = Number(date.slice(8));
  const months = await transaction.read(index);
  const oldDays = months.find((entry) => entry.month === month)?.days ?? [];
  if (oldDays.includes(day) === hasItems) return;
  const days = hasItems
    ? [...oldDays, day].sort((left, right) => left - right)
    : oldDays.filter((oldDay) => oldDay !== day);
  await transaction.update(index, () =>
    [...months.filter((entry) => entry.month !== month), { month, days }]
      .filter((entry) => entry.days.length > 0)
      .sort((left, right) => compareStrings(left.month, right.month)),
  );
}
