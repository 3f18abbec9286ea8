import {
  addDays,
  createInstant,
  formatTimestamp,
  getLocalDate,
} from '../../../server/src/domain/dates';
import type { LocalDate, Profile } from '../../../server/src/domain/records';
import { listPendingDoses } from '../medication/dayPlan';
import type { LocalDateTime } from '../medication/doseTiming';
import { removeDuplicates } from '../storage/collections';
import type { Store } from '../storage/store';
import { getRemindersEnabledKey } from './documents';

/** iOS keeps 64 pending notifications and Android about 50. */
export const MAX_REMINDER_COUNT = 48;
/** More than `MAX_REMINDER_COUNT`, so that a daily medication uses every reminder. */
const HORIZON_DAYS = 56;

/** One notification for all of a profile's unrecorded doses at one time. */
export interface Reminder extends LocalDateTime {
  profile: Profile;
  fireAt: Date;
  /** True for the last reminder if later doses have none until the app is opened. */
  needsRenewal: boolean;
}

async function listEnabledProfiles(store: Store): Promise<Profile[]> {
  const profiles = await store.listProfiles();
  const settings = await Promise.all(
    profiles.map((profile) => store.readDocument(getRemindersEnabledKey(profile.id))),
  );
  return profiles.filter((_, index) => settings[index] !== false);
}

async function listProfileReminders(
  store: Store,
  profile: Profile,
  from: LocalDate,
  to: LocalDate,
): Promise<Reminder[]> {
  const doses = listPendingDoses(await store.listDoses(profile.id, { from, to }));
  return removeDuplicates(doses, ({ date, time }) => `${date} ${time}`).map(({ date, time }) => ({
    profile,
    date,
    time,
    fireAt: createInstant(date, time),
    needsRenewal: false,
  }));
}

async function hasScheduleAfter(
  store: Store,
  profiles: Profile[],
  date: LocalDate,
): Promise<boolean> {
  const medications = await Promise.all(profiles.map(({ id }) => store.listMedications(id)));
  return medications
    .flat()
    .some(({ asNeeded, endDate }) => !asNeeded && (endDate === null || endDate > date));
}

/** The next reminders after `now` of every profile that has them turned on, in order of time. */
export async function planReminders(store: Store, now: Date): Promise<Reminder[]> {
  const today = getLocalDate(formatTimestamp(now));
  const lastDate = addDays(today, HORIZON_DAYS);
  const profiles = await listEnabledProfiles(store);
  const remindersByProfile = await Promise.all(
    profiles.map((profile) => listProfileReminders(store, profile, today, lastDate)),
  );
  const reminders = remindersByProfile
    .flat()
    .filter(({ fireAt }) => fireAt > now)
    .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime());
  const hasLaterDoses =
    reminders.length > MAX_REMINDER_COUNT || (await hasScheduleAfter(store, profiles, lastDate));
  return reminders.slice(0, MAX_REMINDER_COUNT).map((reminder, index, { length }) => ({
    ...reminder,
    needsRenewal: hasLaterDoses && index === length - 1,
  }));
}
