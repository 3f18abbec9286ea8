import { getLocalDate } from '../../../server/src/domain/dates';
import type { Meal, Vital, VitalType } from '../../../server/src/domain/records';
import { compareStrings } from '../collections';
import type { StoreReader } from '../storage/storeReader';
import type { DateRange, VitalDaySummary } from '../storage/types';

export interface VitalOverview {
  type: VitalType;
  latestRecord: Vital | null;
  /** The last day with a value, also when it is before the range. */
  latestDay: VitalDaySummary | null;
  days: VitalDaySummary[];
}

function addMealWater(waterDays: VitalDaySummary[], meals: Meal[]): VitalDaySummary[] {
  const daysByDate = new Map(waterDays.map((day) => [day.date, day]));
  for (const { eatenAt, waterMl } of meals) {
    if (!waterMl) continue;
    const date = getLocalDate(eatenAt);
    const day = daysByDate.get(date);
    daysByDate.set(date, {
      date,
      count: (day?.count ?? 0) + 1,
      value1: (day?.value1 ?? 0) + waterMl,
      value2: null,
      min: Math.min(day?.min ?? waterMl, waterMl),
      max: Math.max(day?.max ?? waterMl, waterMl),
    });
  }
  return [...daysByDate.values()].sort((left, right) => compareStrings(left.date, right.date));
}

/** The days of `range` that have a value, oldest first. Water includes the water of meals. */
export async function listVitalDays(
  store: StoreReader,
  profileId: string,
  type: VitalType,
  range: DateRange,
): Promise<VitalDaySummary[]> {
  const days = await store.listVitalSummaries(profileId, type, range);
  return type === 'water' ? addMealWater(days, await store.listMeals(profileId, range)) : days;
}

export async function readVitalOverview(
  store: StoreReader,
  profileId: string,
  type: VitalType,
  range: DateRange,
): Promise<VitalOverview> {
  const [days, latestRecord] = await Promise.all([
    listVitalDays(store, profileId, type, range),
    store.getLatestVital(profileId, type),
  ]);
  if (days.length > 0 || !latestRecord) {
    return { type, latestRecord, latestDay: days.at(-1) ?? null, days };
  }
  const date = getLocalDate(latestRecord.measuredAt);
  const [latestDay = null] = await listVitalDays(store, profileId, type, { from: date, to: date });
  return { type, latestRecord, latestDay, days };
}
