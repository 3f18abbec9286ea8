import { addDays, formatLocalDate } from '../../../server/src/domain/dates';
import type { Clock } from '../../platform/services';
import { sumPoints } from '../points/awardDays';
import { VITAL_REASONS } from '../storage/derived/awards';
import type { Store } from '../storage/store';
import { FULL_READ_DAY_COUNT } from './importType';

/** The recent points that an import can change, unlike those of a dose marked while it runs. */
export async function sumVitalPoints(
  store: Store,
  profileId: string,
  clock: Clock,
): Promise<number> {
  const today = formatLocalDate(clock.getTime());
  const range = { from: addDays(today, -FULL_READ_DAY_COUNT), to: today };
  const awards = await store.listAwards(profileId, range);
  return sumPoints(awards.filter((award) => VITAL_REASONS.includes(award.reason)));
}
