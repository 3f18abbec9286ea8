/** A calendar date as `YYYY-MM-DD`. */
export type LocalDate = string;
/** A time of day as `HH:mm`. */
export type LocalTime = string;
/** RFC 3339, with the UTC offset of the location where it was recorded. */
export type Timestamp = string;

export const SEXES = ['m', 'f', 'other', 'unset'] as const;
export const RELATIONS = ['self', 'spouse', 'parent', 'child', 'other'] as const;
export const VITAL_TYPES = [
  'steps',
  'glucose',
  'respRate',
  'bpSys_bpDia',
  'spo2',
  'heartRate',
  'water',
  'bodyTemp',
  'weight',
] as const;
export const VITAL_SOURCES = ['manual', 'healthStore'] as const;
export const DOSE_STATUSES = ['pending', 'taken', 'skipped'] as const;
export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const CHECK_KINDS = ['frailty', 'basicChecklist', 'lateElderly'] as const;
export const CHECK_BANDS = ['robust', 'prefrail', 'frail'] as const;
export const POINT_REASONS = [
  'steps5000',
  'steps8000',
  'bpMeasured',
  'medAllTaken',
  'checkDone',
  'mealLogged',
] as const;

export type Sex = (typeof SEXES)[number];
export type Relation = (typeof RELATIONS)[number];
export type VitalType = (typeof VITAL_TYPES)[number];
export type VitalSource = (typeof VITAL_SOURCES)[number];
export type DoseStatus = (typeof DOSE_STATUSES)[number];
export type MealType = (typeof MEAL_TYPES)[number];
export type CheckKind = (typeof CHECK_KINDS)[number];
export type CheckBand = (typeof CHECK_BANDS)[number];
export type PointReason = (typeof POINT_REASONS)[number];

export interface Profile {
  id: string;
  isSelf: boolean;
  name: string;
  birthDate: LocalDate | null;
  sex: Sex;
  relation: Relation;
  clinicalLinkCode: string | null;
  healthStoreLinked: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Vital {
  id: string;
  profileId: string;
  type: VitalType;
  /** The value, or the systolic value of a blood pressure. */
  value1: number;
  /** The diastolic value of a blood pressure; `null` for every other type. */
  value2: number | null;
  unit: string;
  measuredAt: Timestamp;
  source: VitalSource;
  externalId: string | null;
  note: string | null;
  updatedAt: Timestamp;
}

export interface Schedule {
  /** Empty for an as-needed medication. */
  times: LocalTime[];
  /** ISO weekdays, 1 (Monday) to 7; `null` is every day. */
  weekdays: number[] | null;
  doseText: string;
}

export interface PastSchedule extends Schedule {
  /** The last date on which this schedule applies. */
  until: LocalDate;
}

export interface Medication extends Schedule {
  id: string;
  profileId: string;
  name: string;
  asNeeded: boolean;
  startDate: LocalDate;
  endDate: LocalDate | null;
  /** In ascending order of `until`. */
  pastSchedules: PastSchedule[];
  updatedAt: Timestamp;
}

export interface DoseLog {
  id: string;
  /** The profile of the medication. The server sets it and ignores the request's value. */
  profileId: string;
  medicationId: string;
  /** The scheduled date and time, or the time of use of an as-needed medication. */
  scheduledAt: Timestamp;
  status: DoseStatus;
  loggedAt: Timestamp | null;
  updatedAt: Timestamp;
}

export interface Meal {
  id: string;
  profileId: string;
  mealType: MealType;
  eatenAt: Timestamp;
  description: string;
  waterMl: number | null;
  updatedAt: Timestamp;
}

export interface CheckResult {
  id: string;
  profileId: string;
  kind: CheckKind;
  /** The selected option index of each item. */
  answers: number[];
  score: number;
  band: CheckBand;
  takenAt: Timestamp;
  updatedAt: Timestamp;
}

/** The record type of each resource that devices write and `/changes` delivers. */
export interface RecordByResource {
  profiles: Profile;
  vitals: Vital;
  medications: Medication;
  'dose-logs': DoseLog;
  meals: Meal;
  checks: CheckResult;
}

export type Resource = keyof RecordByResource;
