import { addDays, createInstant } from '../../../server/src/domain/dates';
import type { LocalDate, Vital, VitalType } from '../../../server/src/domain/records';
import type { OwnValues } from './documents';
import { isAggregatedType, type Reading } from './readings';

function isOwnRecord(record: Vital, ownValues: OwnValues): boolean {
  return record.externalId !== null && ownValues[record.externalId] === record.value1;
}

/** Timestamps are stored to the second. */
function countSecondsAfter(record: Vital, reading: Reading): number {
  return (
    Math.floor(reading.measuredAt.getTime() / 1_000) -
    Math.floor(Date.parse(record.measuredAt) / 1_000)
  );
}

/**
 * Whether `reading` replaces the stored `record` of the same `externalId`. A new phone knows only
 * part of a day, so another phone's step total is never lowered, nor its heart rate backdated.
 */
export function shouldReplaceRecord(
  record: Vital,
  reading: Reading,
  ownValues: OwnValues,
): boolean {
  const isOwn = !isAggregatedType(record.type) || isOwnRecord(record, ownValues);
  if (record.type === 'steps') {
    return isOwn ? reading.value1 !== record.value1 : reading.value1 > record.value1;
  }
  const secondsAfter = countSecondsAfter(record, reading);
  if (!isOwn) return secondsAfter > 0;
  return secondsAfter !== 0 || reading.value1 !== record.value1 || reading.value2 !== record.value2;
}

export function selectOwnRecordsSince(
  records: Vital[],
  date: LocalDate,
  ownValues: OwnValues,
): Vital[] {
  const startMs = createInstant(date, '00:00').getTime();
  return records.filter(
    (record) => isOwnRecord(record, ownValues) && Date.parse(record.measuredAt) >= startMs,
  );
}

export function selectRecordsWithoutReading(records: Vital[], readings: Reading[]): Vital[] {
  const externalIds = new Set<string | null>(readings.map((reading) => reading.externalId));
  return records.filter((record) => !externalIds.has(record.externalId));
}

/** Adds the values of `readings` and forgets those before `firstDate`. */
export function mergeOwnValues(
  type: VitalType,
  ownValues: OwnValues,
  readings: Reading[],
  firstDate: LocalDate,
): OwnValues {
  if (!isAggregatedType(type)) return {};
  // An aggregated externalId sorts by its date. That of heart rate is in UTC, hence one day more.
  const oldestId = `${type}:${addDays(firstDate, -1)}`;
  const entries = [
    ...Object.entries(ownValues),
    ...readings.map((reading) => [reading.externalId, reading.value1] as const),
  ];
  return Object.fromEntries(entries.filter(([externalId]) => externalId >= oldestId));
}
