import { v5 as uuidV5 } from 'uuid';

import { addDays, formatLocalDate, formatTimestamp } from '../../../server/src/domain/dates';
import { getImportedVitalIdName, ID_NAMESPACE } from '../../../server/src/domain/ids';
import type { LocalDate, Vital, VitalType } from '../../../server/src/domain/records';
import { VITAL_UNITS } from '../../../server/src/domain/vitals';
import type { HealthStore } from '../../platform/healthStore';
import type { Clock } from '../../platform/services';
import { splitIntoBatches } from '../collections';
import type { Store } from '../storage/store';
import type { Draft } from '../storage/types';
import { getCursorKey, type ImportCursor, type OwnValues } from './documents';
import { isAggregatedType, selectReadings, type Reading } from './readings';
import {
  mergeOwnValues,
  selectOwnRecordsSince,
  selectRecordsWithoutReading,
  shouldReplaceRecord,
} from './reconcile';

export const FULL_READ_DAY_COUNT = 30;
/** A watch can hand its samples to the phone days late. */
const OVERLAP_DAY_COUNT = 3;
/** Deriving ids is synchronous; this many keep the pause of the screen short. */
const SAVE_BATCH_SIZE = 250;

/** `recent` continues from the last import; `full` covers at least 30 days. */
export type ImportScope = 'recent' | 'full';

interface TypeImport {
  healthStore: HealthStore;
  store: Store;
  clock: Clock;
  /** The self profile. */
  profileId: string;
  type: VitalType;
  scope: ImportScope;
  /** Receives the saved share of the changed readings, from 0 to 1. */
  onProgress(fraction: number): void;
}

function createDraft({ profileId, type }: TypeImport, reading: Reading): Draft<'vitals'> {
  return {
    id: uuidV5(getImportedVitalIdName(profileId, type, reading.externalId), ID_NAMESPACE),
    profileId,
    type,
    value1: reading.value1,
    value2: reading.value2,
    unit: VITAL_UNITS[type],
    measuredAt: formatTimestamp(reading.measuredAt),
    source: 'healthStore',
    externalId: reading.externalId,
    note: null,
  };
}

async function saveReadings(
  task: TypeImport,
  readings: Reading[],
  records: Vital[],
  ownValues: OwnValues,
): Promise<void> {
  const recordsByExternalId = new Map(records.map((record) => [record.externalId, record]));
  const newReadings: Reading[] = [];
  for (const reading of readings) {
    const record = recordsByExternalId.get(reading.externalId);
    if (!record) {
      newReadings.push(reading);
    } else if (shouldReplaceRecord(record, reading, ownValues)) {
      await task.store.saveRecord('vitals', createDraft(task, reading), record);
    }
  }
  const batches = splitIntoBatches(newReadings, SAVE_BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    task.onProgress(index / batches.length);
    const drafts = batch.map((reading) => createDraft(task, reading));
    await task.store.saveRecords('vitals', drafts);
  }
}

/** Searches from the newest record back, because a deletion names no date and is mostly recent. */
async function findRecordsOfSamples(
  { store, profileId, type }: TypeImport,
  sampleIds: string[],
  firstDate: LocalDate,
): Promise<Vital[]> {
  const externalIds = new Set<string | null>(sampleIds);
  const records: Vital[] = [];
  let cursor: LocalDate | null = null;
  do {
    const page = await store.getVitalPage(profileId, type, cursor);
    records.push(...page.items.filter((record) => externalIds.has(record.externalId)));
    cursor = page.nextCursor;
  } while (records.length < externalIds.size && cursor !== null && cursor >= firstDate);
  return records;
}

function getEarlierDate(left: LocalDate, right: LocalDate): LocalDate {
  return left < right ? left : right;
}

/**
 * Brings the records of one type in line with the health store. The cursor is stored last, so the
 * next import repeats an interrupted one. Resolves with the number of readings found.
 */
export async function importType(task: TypeImport): Promise<number> {
  const { healthStore, store, clock, profileId, type } = task;
  const today = formatLocalDate(clock.getTime());
  const fullReadDate = addDays(today, 1 - FULL_READ_DAY_COUNT);
  const overlapDate = addDays(today, -OVERLAP_DAY_COUNT);
  const cursor = await store.readDocument(getCursorKey(type));
  const ownValues = cursor?.ownValues ?? {};

  // Tracking starts before the read, so a deletion during the read is reported next time.
  const deletions = await healthStore.readDeletions(type, cursor?.deletionToken ?? null);
  const hasDeletions = deletions.sampleIds.length > 0;
  const readDate = getEarlierDate(
    cursor?.nextReadDate ?? fullReadDate,
    task.scope === 'full' || hasDeletions ? fullReadDate : overlapDate,
  );
  const firstReadDate = getEarlierDate(cursor?.firstReadDate ?? readDate, readDate);
  const samples = await healthStore.readSamplesSince(type, readDate);
  const readings = selectReadings(type, samples, clock.getTime());

  // A record that was imported in another time zone can be filed under a neighboring date.
  const range = { from: addDays(readDate, -1), to: addDays(today, 1) };
  const records =
    readings.length > 0 || hasDeletions ? await store.listVitals(profileId, type, range) : [];
  await saveReadings(task, readings, records, ownValues);

  if (hasDeletions) {
    // A deletion names a sample, not its period. A period is deleted once it has no reading left.
    const candidates = isAggregatedType(type)
      ? selectOwnRecordsSince(records, readDate, ownValues)
      : await findRecordsOfSamples(task, deletions.sampleIds, addDays(firstReadDate, -1));
    await store.deleteRecords('vitals', selectRecordsWithoutReading(candidates, readings));
  }

  const nextCursor: ImportCursor = {
    firstReadDate,
    // An empty read can be a concealed denial; once access is granted, the gap must be read.
    nextReadDate: readings.length > 0 ? overlapDate : fullReadDate,
    deletionToken: deletions.nextToken,
    ownValues: mergeOwnValues(type, ownValues, readings, fullReadDate),
  };
  if (JSON.stringify(nextCursor) !== JSON.stringify(cursor)) {
    await store.writeDocument(getCursorKey(type), nextCursor);
  }
  return readings.length;
}
