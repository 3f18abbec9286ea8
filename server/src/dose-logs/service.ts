import { listUnique } from '../collections.ts';
import { getLocalDate } from '../domain/dates.ts';
import type { DoseLog, LocalDate } from '../domain/records.ts';
import { HttpError } from '../http/httpError.ts';
import { findMedicationProfiles } from '../medications/repository.ts';
import { listChangedRecords, type ResourceDefinition } from '../records/resourceDefinition.ts';
import { updateDoseAwards } from './doseAwards.ts';
import { deleteDoseLogRow, FIND_DOSE_LOG_VERSIONS, upsertDoseLogRows } from './repository.ts';
import type { DoseLogInput } from './schema.ts';

function getDate({ scheduledAt }: DoseLog): LocalDate {
  return getLocalDate(scheduledAt);
}

export const doseLogResource: ResourceDefinition<DoseLogInput, DoseLog> = {
  name: 'dose-logs',
  immutableFields: ['medicationId'],
  isDeletionFinal: false,
  getProfileId: (log) => log.profileId,
  getDate,
  findVersionsSql: FIND_DOSE_LOG_VERSIONS,
  upsertRows: upsertDoseLogRows,
  deleteRecord: deleteDoseLogRow,

  async loadWriteRules({ transaction, accountId, inputs }) {
    const medicationIds = listUnique(inputs.map(({ medicationId }) => medicationId));
    const medications = await findMedicationProfiles(transaction, accountId, medicationIds);
    const profileIds = new Map(medications.map(({ id, profileId }) => [id, profileId]));
    return {
      createRecord(input, version) {
        const profileId = profileIds.get(input.medicationId);
        if (!profileId) throw new HttpError(404, 'No medication has this medicationId');
        return { ...input, ...version, profileId };
      },
      updatePoints(profileId, changes) {
        const dates = listUnique(listChangedRecords(changes).map(getDate));
        return updateDoseAwards(transaction, accountId, profileId, dates);
      },
    };
  },
};
