import { v5 as deriveUuid } from 'uuid';

import { getImportedVitalIdName, ID_NAMESPACE } from '../../server/src/domain/ids';
import { CHECK_KINDS, type Resource, type Vital } from '../../server/src/domain/records';
import { getProfileId } from '../../src/lib/storage/records/recordLocations';
import type { AnyRecord } from '../api/account';
import {
  createCheck,
  createDoseLog,
  createFamilyProfile,
  createMeal,
  createMedication,
  createVital,
  PROFILE_ID,
} from '../factories/records';

// Few values, so that writes collide. The dates span a month's end and the 30 days of a check.
const DATES = ['2025-01-31', '2025-02-01', '2025-03-02'];
const TIMES = ['07:10:00+09:00', '23:30:00+09:00', '20:00:00-10:00'];
const SCHEDULES = [['08:00'], ['08:00'], ['08:00', '20:00']];
const STEP_COUNTS = [4_000, 5_000, 9_000];

export const DATE_RANGE = { from: '2025-01-31', to: '2025-03-02' };

export function selectItem<T>(items: readonly T[], choice = 0): T {
  return items[choice % items.length];
}

function selectTimestamp([dateChoice, timeChoice]: number[]): string {
  return `${selectItem(DATES, dateChoice)}T${selectItem(TIMES, timeChoice)}`;
}

/** Every device derives the same id for an imported record. */
function createImportedSteps(externalId: string): Vital {
  const id = deriveUuid(getImportedVitalIdName(PROFILE_ID, 'steps', externalId), ID_NAMESPACE);
  return createVital({ id, type: 'steps', source: 'healthStore', externalId });
}

/** A record whose identity is set. `parent` is a medication for a dose log, or else a profile. */
export function createBaseRecord(
  resource: Resource,
  parent: AnyRecord,
  choices: number[],
  label: string,
): AnyRecord {
  const [dateChoice, timeChoice, kindChoice] = choices;
  // Lists are ordered by id, so a random one would make a seed select other records in each run.
  const id = deriveUuid(label, ID_NAMESPACE);
  const profileId = getProfileId(parent);
  switch (resource) {
    case 'profiles':
      return createFamilyProfile({ id });
    case 'medications':
      return createMedication({ id, profileId, startDate: DATE_RANGE.from });
    case 'dose-logs': {
      const time = selectItem(['08:00', '08:00', '20:00'], timeChoice);
      const scheduledAt = `${selectItem(DATES, dateChoice)}T${time}:00+09:00`;
      return createDoseLog({
        profileId,
        medicationId: parent.id,
        scheduledAt,
        loggedAt: scheduledAt,
      });
    }
    case 'meals':
      return createMeal({ id, profileId });
    case 'checks':
      return createCheck({ id, profileId, kind: selectItem(CHECK_KINDS.slice(1), kindChoice) });
    case 'vitals':
      return selectItem(
        [
          createVital({ id, profileId }),
          createVital({ id, profileId, type: 'steps' }),
          createImportedSteps(selectItem(['first', 'second'], timeChoice)),
        ],
        kindChoice,
      );
  }
}

/** Changes what a user can change. `label` makes the version distinguishable from others. */
export function editRecord(record: AnyRecord, choices: number[], label: string): AnyRecord {
  const timestamp = selectTimestamp(choices);
  const valueChoice = choices[3];
  if ('measuredAt' in record) {
    const value1 = record.type === 'steps' ? selectItem(STEP_COUNTS, valueChoice) : 128;
    return { ...record, measuredAt: timestamp, value1, note: label };
  }
  if ('eatenAt' in record) return { ...record, eatenAt: timestamp, description: label };
  if ('takenAt' in record) return { ...record, takenAt: timestamp };
  if ('scheduledAt' in record) {
    const status = selectItem(
      ['taken', 'taken', 'taken', 'skipped', 'pending'] as const,
      valueChoice,
    );
    return { ...record, status, loggedAt: status === 'pending' ? null : timestamp };
  }
  if ('isSelf' in record) return { ...record, name: label };
  const endDate = selectItem([null, null, ...DATES], choices[0]);
  return { ...record, name: label, times: selectItem(SCHEDULES, valueChoice), endDate };
}

/** Violates a rule in a field that `editRecord` sets again, or returns `null` if there is none. */
export function invalidateRecord(record: AnyRecord): AnyRecord | null {
  if ('name' in record) return { ...record, name: '' };
  if ('description' in record) return { ...record, description: '' };
  return 'value1' in record ? { ...record, value1: -1 } : null;
}
