import { listDates } from '../../../server/src/domain/dates';
import type { LocalDate, VitalType } from '../../../server/src/domain/records';
import type { VitalValues } from '../../../server/src/domain/vitals';
import { getMonthStart } from '../periods';
import type { DateRange, VitalDaySummary } from '../storage/types';
import { calculateStatistics } from './statistics';

const MAX_DAILY_BUCKET_COUNT = 200;

export interface ChartBuckets {
  unit: 'day' | 'month';
  /** Each starts on `date`. Its `mean` is `null`, never 0, when it has no record. */
  buckets: { date: LocalDate; mean: VitalValues | null }[];
}

/** Divides `range` into days, or into calendar months when days would be too dense to read. */
export function createChartBuckets(
  type: VitalType,
  days: readonly VitalDaySummary[],
  range: DateRange,
): ChartBuckets {
  const dates = listDates(range.from, range.to);
  const unit = dates.length > MAX_DAILY_BUCKET_COUNT ? 'month' : 'day';
  const getBucketDate = (date: LocalDate): LocalDate =>
    unit === 'month' ? getMonthStart(date) : date;
  const daysByBucket = new Map(dates.map((date) => [getBucketDate(date), [] as VitalDaySummary[]]));
  for (const day of days) daysByBucket.get(getBucketDate(day.date))?.push(day);
  const buckets = Array.from(daysByBucket, ([date, bucketDays]) => ({
    date,
    mean: calculateStatistics(type, bucketDays)?.mean ?? null,
  }));
  return { unit, buckets };
}
