import { randomUUID } from 'node:crypto';
import { CHECK_DEFINITIONS } from '../src/domain/checks.ts';
import type { CheckKind } from '../src/domain/records.ts';

// Each factory returns the smallest valid request body, dated in the past.

type Fields = Record<string, unknown>;
export type RecordBody = Fields & { id: string };

export const DATE = '2025-03-10';

export function createTimestamp(time: string, date = DATE): string {
  return `${date}T${time}:00+09:00`;
}

export function createProfile(fields: Fields = {}): RecordBody {
  return { id: randomUUID(), name: 'Hana', relation: 'parent', ...fields };
}

/** A blood pressure, unless `fields` name another type. */
export function createVital(profileId: string, fields: Fields = {}): RecordBody {
  const values = fields.type === undefined ? { type: 'bpSys_bpDia', value1: 128, value2: 82 } : {};
  return {
    id: randomUUID(),
    profileId,
    measuredAt: createTimestamp('07:10'),
    ...values,
    ...fields,
  };
}

export function createMedication(profileId: string, fields: Fields = {}): RecordBody {
  const schedule = { times: ['08:00'], startDate: '2025-03-01' };
  return { id: randomUUID(), profileId, name: 'Amlodipine', ...schedule, ...fields };
}

export function createDoseLog(medicationId: string, fields: Fields = {}): RecordBody {
  const scheduledAt = createTimestamp('08:00');
  return { id: randomUUID(), medicationId, scheduledAt, status: 'taken', ...fields };
}

export function createMeal(profileId: string, fields: Fields = {}): RecordBody {
  const eatenAt = createTimestamp('12:00');
  return {
    id: randomUUID(),
    profileId,
    mealType: 'lunch',
    eatenAt,
    description: 'Udon',
    ...fields,
  };
}

/** Answers with the first option everywhere. */
export function createCheck(
  profileId: string,
  fields: Fields & { kind?: CheckKind } = {},
): RecordBody {
  const { kind = 'frailty' } = fields;
  const answers = CHECK_DEFINITIONS[kind].items.map(() => 0);
  return {
    id: randomUUID(),
    profileId,
    kind,
    answers,
    takenAt: createTimestamp('10:00'),
    ...fields,
  };
}
