import type { Dose } from '../../../server/src/domain/doses';
import type { CheckResult, Medication, Vital } from '../../../server/src/domain/records';
import type { Store } from '../storage/store';
import type { DateRange, VitalDaySummary } from '../storage/types';

/** Each list is oldest first. `medications` and `checks` are not limited to `range`. */
export interface SummaryRecords {
  range: DateRange;
  medications: Medication[];
  doses: Dose[];
  bloodPressures: Vital[];
  bloodPressureDays: VitalDaySummary[];
  pulseDays: VitalDaySummary[];
  weightDays: VitalDaySummary[];
  checks: CheckResult[];
}

export async function readSummaryRecords(
  store: Store,
  profileId: string,
  range: DateRange,
): Promise<SummaryRecords> {
  const [medications, doses, bloodPressures, bloodPressureDays, pulseDays, weightDays, checks] =
    await Promise.all([
      store.listMedications(profileId),
      store.listDoses(profileId, range),
      store.listVitals(profileId, 'bpSys_bpDia', range),
      store.listVitalSummaries(profileId, 'bpSys_bpDia', range),
      store.listVitalSummaries(profileId, 'heartRate', range),
      store.listVitalSummaries(profileId, 'weight', range),
      store.listChecks(profileId),
    ]);
  return {
    range,
    medications,
    doses,
    bloodPressures,
    bloodPressureDays,
    pulseDays,
    weightDays,
    checks,
  };
}
