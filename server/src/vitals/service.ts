import type { Queryable } from '../db/database.ts';
import type { Vital } from '../domain/records.ts';
import { VITAL_UNITS } from '../domain/vitals.ts';
import { createValidationError, HttpError } from '../http/httpError.ts';
import { loadProfileLookup } from '../profiles/lookup.ts';
import type { ResourceDefinition } from '../records/resourceDefinition.ts';
import {
  deleteVitalRow,
  FIND_VITAL_VERSIONS,
  findVitalsByExternalKey,
  upsertVitalRows,
  type ExternalKey,
} from './repository.ts';
import type { VitalInput } from './schema.ts';
import { getVitalDate, loadVitalAwardUpdater } from './vitalAwards.ts';

function formatExternalKey({ profileId, type, externalId }: ExternalKey): string {
  return `${profileId}/${type}/${externalId}`;
}

async function loadIdsByExternalKey(
  transaction: Queryable,
  accountId: string,
  inputs: VitalInput[],
): Promise<Map<string, string>> {
  const keys = inputs.filter(({ externalId }) => externalId);
  const vitals = keys.length > 0 ? await findVitalsByExternalKey(transaction, accountId, keys) : [];
  return new Map(vitals.map((vital) => [formatExternalKey(vital), vital.id]));
}

export const vitalResource: ResourceDefinition<VitalInput, Vital> = {
  name: 'vitals',
  immutableFields: ['profileId', 'type', 'source'],
  isDeletionFinal: false,
  getProfileId: (vital) => vital.profileId,
  getDate: getVitalDate,
  findVersionsSql: FIND_VITAL_VERSIONS,
  upsertRows: upsertVitalRows,
  deleteRecord: deleteVitalRow,

  async loadWriteRules(scope) {
    const { transaction, accountId, inputs } = scope;
    const [profiles, idsByExternalKey, updatePoints] = await Promise.all([
      loadProfileLookup(transaction, accountId, inputs),
      loadIdsByExternalKey(transaction, accountId, inputs),
      loadVitalAwardUpdater(scope),
    ]);
    return {
      createRecord(input, { id, updatedAt }) {
        profiles.assertExists(input.profileId);
        return {
          id,
          profileId: input.profileId,
          type: input.type,
          value1: input.value1,
          value2: input.value2,
          unit: VITAL_UNITS[input.type],
          measuredAt: input.measuredAt,
          source: input.source ?? 'manual',
          externalId: input.externalId || null,
          note: input.note,
          updatedAt,
        };
      },
      acceptRecord(vital) {
        if (vital.source === 'healthStore' && !profiles.isSelf(vital.profileId)) {
          throw createValidationError([
            { field: 'source', code: 'invalid', expected: 'manual on a family profile' },
          ]);
        }
        if (vital.externalId === null) return;
        const key = formatExternalKey(vital);
        if ((idsByExternalKey.get(key) ?? vital.id) !== vital.id) {
          throw new HttpError(409, 'Another vital of this profile and type has this externalId');
        }
        idsByExternalKey.set(key, vital.id);
      },
      updatePoints,
    };
  },
};
