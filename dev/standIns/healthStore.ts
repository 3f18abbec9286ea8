import { createInstant, formatLocalDate } from '../../server/src/domain/dates';
import { VITAL_TYPES, type VitalType } from '../../server/src/domain/records';
import type {
  HealthSample,
  HealthStore,
  HealthStoreAvailability,
  HealthStoreKind,
} from '../../src/platform/healthStore';
import type { Clock } from '../../src/platform/services';
import { createHistorySamples } from './healthStoreSamples';

export interface FakeHealthStoreState {
  kind: HealthStoreKind;
  availability: HealthStoreAvailability;
  /** The user's answer to the system prompt. `partial` allows steps and heart rate. */
  permission: 'granted' | 'partial' | 'denied';
  todaySteps: number;
  /** Adds 30 days of all nine types. */
  hasHistory: boolean;
  /** `rejected` fails every read; `slow` delays each one. */
  readBehavior: 'normal' | 'slow' | 'rejected';
}

export const DEFAULT_HEALTH_STORE_STATE: FakeHealthStoreState = {
  kind: 'appleHealth',
  availability: 'available',
  permission: 'granted',
  todaySteps: 9_000,
  hasHistory: false,
  readBehavior: 'normal',
};

const SLOW_READ_MS = 2_000;

const ALLOWED_TYPES: Record<FakeHealthStoreState['permission'], VitalType[]> = {
  granted: [...VITAL_TYPES],
  partial: ['steps', 'heartRate'],
  denied: [],
};

function listReadableTypes(state: FakeHealthStoreState): VitalType[] {
  if (state.availability !== 'available') return [];
  // Apple Health does not reveal a denial.
  return state.kind === 'appleHealth' ? [...VITAL_TYPES] : ALLOWED_TYPES[state.permission];
}

function listSamples(state: FakeHealthStoreState, type: VitalType, now: Date): HealthSample[] {
  if (!ALLOWED_TYPES[state.permission].includes(type)) return [];
  const today = formatLocalDate(now);
  const samples = state.hasHistory ? createHistorySamples(type, today) : [];
  if (type === 'steps') {
    const measuredAt = createInstant(today, '00:00');
    samples.push({ id: today, measuredAt, value1: state.todaySteps, value2: null });
  }
  return samples.filter((sample) => sample.measuredAt <= now);
}

/** `getState` is called on each use, so a change of the state takes effect at once. */
export function createFakeHealthStore(
  getState: () => FakeHealthStoreState,
  clock: Clock,
): HealthStore {
  return {
    get kind() {
      return getState().kind;
    },
    getStatus: async () => ({
      availability: getState().availability,
      readableTypes: listReadableTypes(getState()),
    }),
    requestAccess: async () => {},
    async readSamplesSince(type, date) {
      const state = getState();
      if (state.readBehavior === 'rejected') throw new Error(`Reading ${type} was rejected`);
      if (state.readBehavior === 'slow') {
        await new Promise<void>((resolve) => setTimeout(resolve, SLOW_READ_MS));
      }
      const start = createInstant(date, '00:00');
      return listSamples(state, type, clock.getTime()).filter(
        (sample) => sample.measuredAt >= start,
      );
    },
    readDeletions: async () => ({ sampleIds: [], nextToken: 'initial' }),
    openSettings: async () => {},
    openInstallPage: async () => {},
  };
}
