import { listUnique } from '../collections.ts';
import { scoreCheck } from '../domain/checks.ts';
import { getLocalDate } from '../domain/dates.ts';
import { calculateCheckAwards, CHECK_AWARD_INTERVAL_DAYS } from '../domain/points.ts';
import type { CheckResult, LocalDate, PointReason } from '../domain/records.ts';
import { replaceAwards } from '../points/repository.ts';
import { loadProfileLookup } from '../profiles/lookup.ts';
import { listChangedRecords, type ResourceDefinition } from '../records/resourceDefinition.ts';
import {
  deleteCheckRow,
  FIND_CHECK_VERSIONS,
  listChecksSince,
  upsertCheckRows,
} from './repository.ts';
import type { CheckInput } from './schema.ts';

const REASONS: PointReason[] = ['checkDone'];

// The waiting period counts local dates; the 3 extra days cover any two UTC offsets.
const AWARD_LOOKBACK_MS = (CHECK_AWARD_INTERVAL_DAYS + 3) * 86_400_000;

function getDate({ takenAt }: Pick<CheckResult, 'takenAt'>): LocalDate {
  return getLocalDate(takenAt);
}

export const checkResource: ResourceDefinition<CheckInput, CheckResult> = {
  name: 'checks',
  immutableFields: ['profileId'],
  isDeletionFinal: false,
  getProfileId: (check) => check.profileId,
  getDate,
  findVersionsSql: FIND_CHECK_VERSIONS,
  upsertRows: upsertCheckRows,
  deleteRecord: deleteCheckRow,

  async loadWriteRules({ transaction, accountId, inputs }) {
    const profiles = await loadProfileLookup(transaction, accountId, inputs);
    return {
      createRecord(input, version) {
        profiles.assertExists(input.profileId);
        return { ...input, ...version, ...scoreCheck(input.kind, input.answers) };
      },
      // A change can move every later award but no earlier one. So the history before the earliest
      // change is represented by its recent awards alone.
      async updatePoints(profileId, changes) {
        const changedChecks = listChangedRecords(changes);
        const earliestMs = Math.min(...changedChecks.map(({ takenAt }) => Date.parse(takenAt)));
        const since = new Date(earliestMs - AWARD_LOOKBACK_MS);
        const checks = (await listChecksSince(transaction, accountId, profileId, since)).filter(
          ({ isAwarded, takenAt }) => isAwarded || Date.parse(takenAt) >= earliestMs,
        );
        const dates = listUnique([...changedChecks, ...checks].map(getDate));
        const awards = calculateCheckAwards(checks);
        replaceAwards(transaction, accountId, { profileId, dates, reasons: REASONS }, awards);
      },
    };
  },
};
