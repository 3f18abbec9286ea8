import { addDays, formatTimestamp, getLocalDate } from '../../../server/src/domain/dates';
import type { PointReason } from '../../../server/src/domain/records';
import type { Clock } from '../../platform/services';
import type { Store } from '../storage/store';
import { FULL_READ_DAY_COUNT } from './importType';

const VITAL_REASONS: PointReason[] = ['steps5000', 'steps8000', 'bpMeasured'];

/** The recent points that an import can change, unlike those of a dose marked while it runs. */
export async function sumVitalPoints(
  store: Store,
  profileId: string,
  clock: Clock,
): Promise<number> {
  const today = getLocalDate(formatTimestamp(clock.getTime()));
  const range = { from: addDays(today, -FULL_READ_DAY_COUNT), to: today };
  return (await store.listAwards(profileId, range))
    .filter((award) => VITAL_REASONS.includes(award.reason))
    .reduce((sum, award) => sum + award.points, 0);
}
