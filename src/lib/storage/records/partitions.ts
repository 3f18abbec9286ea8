import { z } from 'zod';

import type { Award } from '../../../../server/src/domain/points';
import {
  POINT_REASONS,
  type CheckResult,
  type DoseLog,
  type LocalDate,
  type Meal,
  type Medication,
  type Profile,
  type Vital,
  type VitalType,
} from '../../../../server/src/domain/records';
import type { Partition } from '../database/transaction';
import { getMonth, indexedMonthSchema, type DateIndex } from '../derived/dateIndex';
import type { DocumentKey, Topic, VitalDaySummary } from '../types';
import { RECORD_SCHEMAS } from './recordSchemas';

const vitalSummarySchema = z.object({
  date: z.string(),
  count: z.number(),
  value1: z.number(),
  value2: z.number().nullable(),
  min: z.number(),
  max: z.number(),
});

const awardSchema = z.object({
  date: z.string(),
  reason: z.enum(POINT_REASONS),
  points: z.number(),
  sourceRef: z.string().nullable(),
});

const monthTotalSchema = z.object({ month: z.string(), points: z.number() });

/** Every key of a profile has this prefix, by which its deletion finds them. */
export function getProfileKeyPrefix(profileId: string): string {
  return `profile/${profileId}/`;
}

function createProfilePartition<T>(
  profileId: string,
  topic: Topic,
  path: string,
  itemSchema: z.ZodType<T>,
): Partition<T> {
  const key = `${getProfileKeyPrefix(profileId)}${topic}/${path}`;
  return { key, itemSchema, change: { topic, profileId } };
}

export const PROFILES: Partition<Profile> = {
  key: 'profiles',
  itemSchema: RECORD_SCHEMAS.profiles,
  change: { topic: 'profiles', profileId: null },
};

/** The key prefixes of removed profiles, until their keys are erased. */
export const PENDING_ERASURES: Partition<string> = {
  key: 'pending-erasures',
  itemSchema: z.string(),
  repairKind: 'none',
};

export function getMedicationList(profileId: string): Partition<Medication> {
  return createProfilePartition(profileId, 'medications', 'all', RECORD_SCHEMAS.medications);
}

export function getCheckList(profileId: string): Partition<CheckResult> {
  return createProfilePartition(profileId, 'checks', 'all', RECORD_SCHEMAS.checks);
}

export function getVitalDay(profileId: string, type: VitalType, date: LocalDate): Partition<Vital> {
  return createProfilePartition(profileId, 'vitals', `${type}/${date}`, RECORD_SCHEMAS.vitals);
}

export function getVitalIndex(profileId: string, type: VitalType): DateIndex {
  return createProfilePartition(profileId, 'vitals', `${type}/dates`, indexedMonthSchema);
}

export function getVitalSummaryMonth(
  profileId: string,
  type: VitalType,
  date: LocalDate,
): Partition<VitalDaySummary> {
  const path = `${type}/summaries/${getMonth(date)}`;
  return createProfilePartition(profileId, 'vitals', path, vitalSummarySchema);
}

export function getDoseLogDay(profileId: string, date: LocalDate): Partition<DoseLog> {
  return createProfilePartition(profileId, 'dose-logs', date, RECORD_SCHEMAS['dose-logs']);
}

export function getDoseLogIndex(profileId: string): DateIndex {
  return createProfilePartition(profileId, 'dose-logs', 'dates', indexedMonthSchema);
}

export function getMedicationLogIndex(profileId: string, medicationId: string): DateIndex {
  const path = `dates/${medicationId}`;
  return createProfilePartition(profileId, 'dose-logs', path, indexedMonthSchema);
}

export function getMealDay(profileId: string, date: LocalDate): Partition<Meal> {
  return createProfilePartition(profileId, 'meals', date, RECORD_SCHEMAS.meals);
}

export function getMealIndex(profileId: string): DateIndex {
  return createProfilePartition(profileId, 'meals', 'dates', indexedMonthSchema);
}

export function getAwardMonth(profileId: string, date: LocalDate): Partition<Award> {
  return createProfilePartition(profileId, 'points', getMonth(date), awardSchema);
}

export function getAwardIndex(profileId: string): DateIndex {
  return createProfilePartition(profileId, 'points', 'dates', indexedMonthSchema);
}

export function getMonthTotals(profileId: string): Partition<z.infer<typeof monthTotalSchema>> {
  return createProfilePartition(profileId, 'points', 'totals', monthTotalSchema);
}

export function getDocumentKeyPrefix(profileId: string | null): string {
  return `${profileId === null ? '' : getProfileKeyPrefix(profileId)}documents/`;
}

/** A document is a partition with at most one item. */
export function getDocumentPartition<T>({ name, profileId, schema }: DocumentKey<T>): Partition<T> {
  return {
    key: getDocumentKeyPrefix(profileId) + name,
    itemSchema: schema,
    change: { topic: 'documents', profileId, documentName: name },
    repairKind: 'none',
  };
}
