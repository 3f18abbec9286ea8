import {
  addDays,
  countDaysBetween,
  createInstant,
  formatLocalDate,
} from '../../../server/src/domain/dates';
import type { LocalDate, Profile } from '../../../server/src/domain/records';
import { removeDuplicates } from '../collections';
import { listPendingDoses } from '../medication/dayPlan';
import type { LocalDateTime } from '../medication/doseTiming';
import type { Store } from '../storage/store';
import { getRemindersEnabledKey } from './documents';

/** iOS keeps 64 pending notifications and Android about 50. */
const MAX_REMINDER_COUNT = 48;
/** More than `MAX_REMINDER_COUNT`, so that a daily medication uses every reminder. */
const HORIZON_DAYS = 56;
/** The plan is rebuilt after each marked dose, and a family's first few days usually fill it. */
const READ_BATCH_DAYS = 4;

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

/** In order of time. It reads no further once it has more than `MAX_REMINDER_COUNT`. */
async function listUpcomingReminders(
  store: Store,
  profiles: Profile[],
  now: Date,
  lastDate: LocalDate,
): Promise<Reminder[]> {
  const reminders: Reminder[] = [];
  let from = formatLocalDate(now);
  while (from <= lastDate && reminders.length <= MAX_REMINDER_COUNT) {
    const to = addDays(from, Math.min(READ_BATCH_DAYS - 1, countDaysBetween(from, lastDate)));
    const remindersByProfile = await Promise.all(
      profiles.map((profile) => listProfileReminders(store, profile, from, to)),
    );
    reminders.push(...remindersByProfile.flat().filter(({ fireAt }) => fireAt > now));
    from = addDays(to, 1);
  }
  return reminders.sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime());
}

/** The next reminders after `now` of every profile that has them turned on, in order of time. */
export async function planReminders(store: Store, now: Date): Promise<Reminder[]> {
  const today = formatLocalDate(now);
  const lastDate = addDays(today, HORIZON_DAYS);
  const profiles = await listEnabledProfiles(store);
  const reminders = await listUpcomingReminders(store, profiles, now, lastDate);
  const hasLaterDoses =
    reminders.length > MAX_REMINDER_COUNT || (await hasScheduleAfter(store, profiles, lastDate));
  return reminders.slice(0, MAX_REMINDER_COUNT).map((reminder, index, { length }) => ({
    ...reminder,
    needsRenewal: hasLaterDoses && index === length - 1,
  }));
}
