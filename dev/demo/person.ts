import type { CheckKind, LocalTime, MealType, Profile } from '../../server/src/domain/records';

/** A value that drifts from `start`, on the first day of the history, to `end` today. */
export interface Trend {
  start: number;
  end: number;
  /** The largest random deviation from the drift. */
  spread: number;
}

export interface DemoMedication {
  name: string;
  doseText: string;
  /** Empty for an as-needed medication. */
  times: LocalTime[];
  weekdays?: number[];
  /** Defaults to the first day of the history. */
  startDaysAgo?: number;
  endDaysAgo?: number;
  previousDose?: { doseText: string; untilDaysAgo: number };
}

export interface DemoCheck {
  kind: CheckKind;
  daysAgo: number;
  /** The 1-based numbers of the items with a risk answer. */
  riskItems: number[];
}

/** The description from which a profile's synthetic records are generated. */
export interface Person {
  profile: Pick<Profile, 'name' | 'sex' | 'relation'>;
  age: number;
  randomSeed: number;
  trends: Record<'steps' | 'systolic' | 'diastolic' | 'pulse' | 'weight' | 'glucose', Trend>;
  medications: DemoMedication[];
  /** The probability that a dose is not recorded as taken. */
  missedDoseRate: number;
  menus: Record<MealType, string[]>;
  checks: DemoCheck[];
}
