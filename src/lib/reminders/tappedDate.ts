import { addDays } from '../../../server/src/domain/dates';
import type { LocalDate } from '../../../server/src/domain/records';
import { isDue, type LocalDateTime } from '../medication/doseTiming';
import type { Store } from '../storage/store';

/**
 * The date to open for a tapped reminder. Until today's first dose is due, the reminder can only
 * be an earlier one, and opening today would invite marking the wrong dose.
 */
export async function findTappedDate(
  store: Store,
  profileId: string,
  now: LocalDateTime,
): Promise<LocalDate> {
  const doses = await store.listDoses(profileId, { from: addDays(now.date, -1), to: now.date });
  const dueDoses = doses.filter((dose) => dose.isScheduled && isDue(dose, now));
  const lastDate = dueDoses[dueDoses.length - 1]?.date;
  const unrecordedDose = dueDoses.find(
    (dose) => dose.date === lastDate && dose.status === 'pending',
  );
  return unrecordedDose?.date ?? now.date;
}
