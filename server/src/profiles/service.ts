import { findValidLinkCodes } from '../clinical/linkCodeRepository.ts';
import type { Queryable } from '../db/database.ts';
import { normalizeLinkCode } from '../domain/linkCodes.ts';
import { createValidationError, HttpError } from '../http/httpError.ts';
import { assertBelowLimit, countEvent, type RateLimit } from '../rateLimits.ts';
import { deleteProfileTombstones } from '../records/repository.ts';
import type { ResourceDefinition } from '../records/resourceDefinition.ts';
import {
  deleteProfileRow,
  FIND_PROFILE_VERSIONS,
  findSelfProfileId,
  upsertProfileRows,
} from './repository.ts';
import type { AccountProfile, ProfileInput } from './schema.ts';

const UNKNOWN_LINK_CODES: RateLimit = { name: 'unknownLinkCodes', maxCount: 10, windowMinutes: 60 };

/** A malformed code stays as typed, and is then refused and counted like any other unknown code. */
function toStoredLinkCode(text: string | null | undefined): string | null {
  return text ? (normalizeLinkCode(text) ?? text) : null;
}

/** The account lock serializes callers, so concurrent guesses cannot exceed the limit. */
async function verifyLinkCode(
  transaction: Queryable,
  accountId: string,
  code: string,
): Promise<void> {
  await assertBelowLimit(transaction, UNKNOWN_LINK_CODES, accountId);
  const validCodes = await findValidLinkCodes(transaction, [code]);
  if (validCodes.has(code)) return;
  await countEvent(transaction, UNKNOWN_LINK_CODES, accountId);
  throw createValidationError([{ field: 'clinicalLinkCode', code: 'unknownLinkCode' }]);
}

export const profileResource: ResourceDefinition<ProfileInput, AccountProfile> = {
  name: 'profiles',
  immutableFields: ['isSelf'],
  isDeletionFinal: true,
  getProfileId: (profile) => profile.id,
  findVersionsSql: FIND_PROFILE_VERSIONS,
  upsertRows: upsertProfileRows,

  deleteRecord(transaction, accountId, { id, isSelf }) {
    if (isSelf) throw new HttpError(409, 'The self profile cannot be deleted');
    deleteProfileRow(transaction, accountId, id);
    deleteProfileTombstones(transaction, accountId, id);
  },

  async loadWriteRules({ transaction, accountId }) {
    let selfProfileId = await findSelfProfileId(transaction, accountId);
    return {
      createRecord: (input, { id, updatedAt }, stored) => ({
        id,
        accountId,
        isSelf: input.isSelf,
        name: input.name,
        birthDate: input.birthDate,
        sex: input.sex ?? 'unset',
        relation: input.relation,
        clinicalLinkCode: toStoredLinkCode(input.clinicalLinkCode),
        healthStoreLinked: input.healthStoreLinked ?? false,
        createdAt: stored?.createdAt ?? input.createdAt ?? updatedAt,
        updatedAt,
      }),
      async acceptRecord({ id, isSelf, clinicalLinkCode }, stored) {
        if (isSelf && (selfProfileId ?? id) !== id) {
          throw new HttpError(409, 'The account already has a self profile');
        }
        // An unchanged code is not verified again, so its revocation never blocks another edit.
        if (clinicalLinkCode !== null && clinicalLinkCode !== stored?.clinicalLinkCode) {
          await verifyLinkCode(transaction, accountId, clinicalLinkCode);
        }
        if (isSelf) selfProfileId = id;
      },
    };
  },
};
