import { groupBy, listUnique } from '../collections.ts';
import { getLocalDate } from '../domain/dates.ts';
import { calculateVitalAwards } from '../domain/points.ts';
import type { LocalDate, PointReason, Vital } from '../domain/records.ts';
import { replaceAwards } from '../points/repository.ts';
import {
  listChangedRecords,
  type RecordChange,
  type WriteScope,
} from '../records/resourceDefinition.ts';
import { listPointVitals } from './repository.ts';
import type { VitalInput } from './schema.ts';

const REASONS: PointReason[] = ['steps5000', 'steps8000', 'bpMeasured'];

export function getVitalDate({ measuredAt }: Pick<Vital, 'measuredAt'>): LocalDate {
  return getLocalDate(measuredAt);
}

function canEarnPoints({ type }: Pick<Vital, 'type'>): boolean {
  return type === 'steps' || type === 'bpSys_bpDia';
}

/**
 * Reads the days that `scope` can affect before anything is written, and returns a function that
 * applies the changes to them in memory. The most frequent write then needs one round trip less.
 */
export async function loadVitalAwardUpdater(
  scope: WriteScope<VitalInput>,
): Promise<(profileId: string, changes: RecordChange<Vital>[]) => void> {
  const { transaction, accountId, inputs } = scope;
  const earningInputs = inputs.filter(canEarnPoints);
  // A vital's type cannot change, so an input of another type affects no day.
  const ids = inputs.length > 0 ? earningInputs.map(({ id }) => id) : scope.ids;
  const days = earningInputs.map((input) => ({
    profileId: input.profileId,
    date: getVitalDate(input),
  }));
  const storedVitals =
    ids.length > 0 ? await listPointVitals(transaction, accountId, ids, days) : [];

  return (profileId, changes) => {
    const changedVitals = listChangedRecords(changes).filter(canEarnPoints);
    if (changedVitals.length === 0) return;
    const changedIds = new Set(changedVitals.map(({ id }) => id));
    const vitals = [
      ...storedVitals.filter((vital) => vital.profileId === profileId && !changedIds.has(vital.id)),
      ...changes.flatMap(({ after }) => after ?? []),
    ];
    const vitalsByDate = groupBy(vitals, getVitalDate);
    const dates = listUnique(changedVitals.map(getVitalDate));
    const awards = dates.flatMap((date) =>
      calculateVitalAwards(date, vitalsByDate.get(date) ?? []),
    );
    replaceAwards(transaction, accountId, { profileId, dates, reasons: REASONS }, awards);
  };
}
