import { createInstant } from '../../server/src/domain/dates';
import { VITAL_TYPES, type VitalType } from '../../server/src/domain/records';
import type { HealthSample, HealthStore } from '../../src/platform/healthStore';

interface ScriptedHealthStore extends HealthStore {
  /** Adds a sample, or replaces the one with the same id. */
  putSample(type: VitalType, id: string, time: string, value1: number, value2?: number): void;
  /** Removes a sample and reports its deletion. */
  deleteSample(type: VitalType, id: string): void;
  /** Removes every sample and reports nothing, as Apple Health does after a revocation. */
  hideSamples(): void;
}

/** A health store whose samples a test sets one by one. */
export function createScriptedHealthStore(): ScriptedHealthStore {
  const samples = new Map<string, HealthSample & { type: VitalType }>();
  const deletions: { type: VitalType; id: string }[] = [];
  return {
    kind: 'healthConnect',
    getStatus: async () => ({ availability: 'available', readableTypes: [...VITAL_TYPES] }),
    requestAccess: async () => {},
    async readSamplesSince(type, date) {
      const start = createInstant(date, '00:00');
      return [...samples.values()].filter(
        (sample) => sample.type === type && sample.measuredAt >= start,
      );
    },
    readDeletions: async (type, token) => ({
      sampleIds: deletions
        .slice(token === null ? deletions.length : Number(token))
        .filter((deletion) => deletion.type === type)
        .map((deletion) => deletion.id),
      nextToken: String(deletions.length),
    }),
    openSettings: async () => {},
    openInstallPage: async () => {},
    putSample(type, id, time, value1, value2) {
      samples.set(id, { type, id, measuredAt: new Date(time), value1, value2: value2 ?? null });
    },
    deleteSample(type, id) {
      samples.delete(id);
      deletions.push({ type, id });
    },
    hideSamples: () => samples.clear(),
  };
}
