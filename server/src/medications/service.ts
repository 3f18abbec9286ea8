import { updateDoseAwards } from '../dose-logs/doseAwards.ts';
import { listDoseAwardDates } from '../dose-logs/repository.ts';
import type { Medication } from '../domain/records.ts';
import { loadProfileLookup } from '../profiles/lookup.ts';
import type { ResourceDefinition } from '../records/resourceDefinition.ts';
import { getChangedRange } from './changedRange.ts';
import {
  deleteMedicationRow,
  FIND_MEDICATION_VERSIONS,
  upsertMedicationRows,
} from './repository.ts';
import type { MedicationInput } from './schema.ts';

export const medicationResource: ResourceDefinition<MedicationInput, Medication> = {
  name: 'medications',
  immutableFields: ['profileId'],
  isDeletionFinal: true,
  getProfileId: (medication) => medication.profileId,
  findVersionsSql: FIND_MEDICATION_VERSIONS,
  upsertRows: upsertMedicationRows,
  deleteRecord: deleteMedicationRow,

  async loadWriteRules({ transaction, accountId, inputs }) {
    const profiles = await loadProfileLookup(transaction, accountId, inputs);
    return {
      createRecord(input, version) {
        profiles.assertExists(input.profileId);
        return { ...input, ...version };
      },
      async updatePoints(profileId, changes) {
        const ranges = changes.map(getChangedRange).filter((range) => range !== null);
        const bounds = ranges.flatMap(({ from, to }) => [from, to]).sort();
        const [from, to] = [bounds.at(0), bounds.at(-1)];
        if (from === undefined || to === undefined) return;
        const dates = await listDoseAwardDates(transaction, accountId, profileId, from, to);
        if (dates.length > 0) await updateDoseAwards(transaction, accountId, profileId, dates);
      },
    };
  },
};
