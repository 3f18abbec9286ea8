import { v4 as createUuid, v5 as deriveUuid } from 'uuid';

import { CHECK_DEFINITIONS, scoreCheck } from '../../server/src/domain/checks';
import { getLocalDate, getLocalTime } from '../../server/src/domain/dates';
import { getDoseIdName, ID_NAMESPACE } from '../../server/src/domain/ids';
import type {
  CheckResult,
  DoseLog,
  LocalDate,
  Meal,
  Medication,
  Profile,
  Vital,
} from '../../server/src/domain/records';
import { VITAL_UNITS } from '../../server/src/domain/vitals';
import type { VitalDaySummary } from '../../src/lib/storage/types';

export const PROFILE_ID = '00000000-0000-4000-8000-000000000001';
export const FAMILY_PROFILE_ID = '00000000-0000-4000-8000-000000000002';
export const MEDICATION_ID = '00000000-0000-4000-8000-000000000003';

/** The morning of the day of `TEST_TIME`. */
const RECORDED_AT = '2026-06-15T08:00:00+09:00';
/** Before any edit that a test makes. */
const UPDATED_AT = '2026-01-01T00:00:00.000Z';

/** The self profile, with the id `PROFILE_ID`. */
export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: PROFILE_ID,
    isSelf: true,
    name: 'Taro',
    birthDate: null,
    sex: 'unset',
    relation: 'self',
    clinicalLinkCode: null,
    healthStoreLinked: false,
    createdAt: '2026-01-01T09:00:00+09:00',
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

/** A parent, with the id `FAMILY_PROFILE_ID`. */
export function createFamilyProfile(overrides: Partial<Profile> = {}): Profile {
  const fields = {
    id: FAMILY_PROFILE_ID,
    isSelf: false,
    name: 'Hana',
    relation: 'parent',
  } as const;
  return createProfile({ ...fields, ...overrides });
}

/** A blood pressure of 128/82, unless `overrides` has another `type` and its `value1`. */
export function createVital(overrides: Partial<Vital> = {}): Vital {
  const { type = 'bpSys_bpDia' } = overrides;
  return {
    id: createUuid(),
    profileId: PROFILE_ID,
    type,
    value1: 128,
    value2: type === 'bpSys_bpDia' ? 82 : null,
    unit: VITAL_UNITS[type],
    measuredAt: RECORDED_AT,
    source: 'manual',
    externalId: null,
    note: null,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

/** Daily at 08:00 and 20:00, with the id `MEDICATION_ID`. */
export function createMedication(overrides: Partial<Medication> = {}): Medication {
  return {
    id: MEDICATION_ID,
    profileId: PROFILE_ID,
    name: 'Amlodipine',
    doseText: '1 tablet',
    times: ['08:00', '20:00'],
    weekdays: null,
    asNeeded: false,
    startDate: '2026-01-01',
    endDate: null,
    pastSchedules: [],
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

/** A taken dose, whose id is derived from its medication and `scheduledAt`. */
export function createDoseLog(overrides: Partial<DoseLog> = {}): DoseLog {
  const { medicationId = MEDICATION_ID, scheduledAt = RECORDED_AT } = overrides;
  const idName = getDoseIdName(medicationId, getLocalDate(scheduledAt), getLocalTime(scheduledAt));
  return {
    id: deriveUuid(idName, ID_NAMESPACE),
    profileId: PROFILE_ID,
    medicationId,
    scheduledAt,
    status: 'taken',
    loggedAt: RECORDED_AT,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function createMeal(overrides: Partial<Meal> = {}): Meal {
  return {
    id: createUuid(),
    profileId: PROFILE_ID,
    mealType: 'breakfast',
    eatenAt: RECORDED_AT,
    description: 'Rice and miso soup',
    waterMl: null,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

/** Answers every item with its first option, and scores the answers. */
export function createCheck(overrides: Partial<CheckResult> = {}): CheckResult {
  const { kind = 'frailty', answers = CHECK_DEFINITIONS[kind].items.map(() => 0) } = overrides;
  return {
    id: createUuid(),
    profileId: PROFILE_ID,
    kind,
    answers,
    ...scoreCheck(kind, answers),
    takenAt: RECORDED_AT,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

/** A day with one reading, unless `overrides` says otherwise. */
export function createDaySummary(
  date: LocalDate,
  value1: number,
  overrides: Partial<VitalDaySummary> = {},
): VitalDaySummary {
  return { date, value1, value2: null, count: 1, min: value1, max: value1, ...overrides };
}
