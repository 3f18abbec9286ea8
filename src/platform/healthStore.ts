import type { LocalDate, VitalType } from '../../server/src/domain/records';

export type HealthStoreKind = 'appleHealth' | 'healthConnect';

/** `updateRequired`: the store's own app is missing or outdated, and can be installed. */
export type HealthStoreAvailability = 'available' | 'updateRequired' | 'unsupported';

export interface HealthStoreStatus {
  availability: HealthStoreAvailability;
  /**
   * The types that may be read now. Apple Health conceals a denial: once access was requested it
   * lists every type, and a denied type reads as empty.
   */
  readableTypes: VitalType[];
}

/** A measurement in the unit that `VITAL_UNITS` names, neither rounded nor validated. */
export interface HealthSample {
  /** The id of the store's record. Heart-rate samples can share one; a step total has its date. */
  id: string;
  /** For a step total, the start of its local day. */
  measuredAt: Date;
  value1: number;
  value2: number | null;
}

export interface HealthDeletions {
  sampleIds: string[];
  nextToken: string;
}

/** Read-only access to the phone's health store. */
export interface HealthStore {
  kind: HealthStoreKind;
  getStatus(): Promise<HealthStoreStatus>;
  /** Shows the system prompt if the system still allows it. `getStatus` reports the outcome. */
  requestAccess(): Promise<void>;
  /**
   * Every sample from the start of the local day `date`, in any order. Steps are one total per
   * local day, in which the store has removed the overlap between devices.
   */
  readSamplesSince(type: VitalType, date: LocalDate): Promise<HealthSample[]>;
  /** The deletions since `token` was issued. A `null` or expired `token` starts tracking now. */
  readDeletions(type: VitalType, token: string | null): Promise<HealthDeletions>;
  /** Opens the system screen where the user changes the app's access. */
  openSettings(): Promise<void>;
  /** Opens the page where the user installs or updates the store's own app. */
  openInstallPage(): Promise<void>;
}
