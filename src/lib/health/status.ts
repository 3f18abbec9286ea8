import { VITAL_TYPES, type VitalType } from '../../../server/src/domain/records';
import type { HealthStoreAvailability } from '../../platform/healthStore';
import type { HealthLink } from './documents';

export type TypeOutcome = 'imported' | 'empty' | 'unreadable' | 'failed';

export interface HealthSyncStatus {
  /** False until the link has been read from storage. */
  isLoaded: boolean;
  link: HealthLink | null;
  availability: HealthStoreAvailability;
  /** From 0 to 1 during an import, otherwise `null`. */
  progress: number | null;
  /** The outcome of the last import since launch. */
  outcomes: Partial<Record<VitalType, TypeOutcome>>;
  /** The end of the last import without a failure since launch. */
  lastSyncedAt: Date | null;
}

export type HealthCondition =
  | 'disconnected'
  | 'unsupported'
  | 'updateRequired'
  | 'denied'
  | 'failed'
  | 'noData'
  | 'partial'
  | 'connected';

export function listTypesWithOutcome(status: HealthSyncStatus, outcome: TypeOutcome): VitalType[] {
  return VITAL_TYPES.filter((type) => status.outcomes[type] === outcome);
}

/** The one condition that matters most to the user. */
export function getHealthCondition(status: HealthSyncStatus): HealthCondition {
  const countTypes = (outcome: TypeOutcome): number => listTypesWithOutcome(status, outcome).length;
  if (status.availability === 'unsupported') return 'unsupported';
  if (status.link === null) return 'disconnected';
  if (status.availability === 'updateRequired') return 'updateRequired';
  if (countTypes('unreadable') === VITAL_TYPES.length) return 'denied';
  if (countTypes('failed') > 0) return 'failed';
  if (countTypes('empty') === VITAL_TYPES.length) return 'noData';
  return countTypes('unreadable') > 0 ? 'partial' : 'connected';
}

export function isPartialAccessDismissed(status: HealthSyncStatus): boolean {
  return listTypesWithOutcome(status, 'unreadable').every((type) =>
    status.link?.dismissedTypes.includes(type),
  );
}

/** Whether the user has connected and yet nothing, or not everything allowed, is imported. */
export function needsAttention(condition: HealthCondition): boolean {
  return ['updateRequired', 'denied', 'failed', 'noData'].includes(condition);
}
