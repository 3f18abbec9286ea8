import { addDays, createInstant, formatTimestamp } from '../../server/src/domain/dates';
import type { ApiClient } from '../runner/apiClient';
import { createChecks } from './checks';
import { createHistory, type History } from './history';
import { createMeals } from './meals';
import { createDoseLogs, createMedications } from './medications';
import { HANA, TARO } from './people';
import type { Person } from './person';
import { createVitals } from './vitals';

const DEMO_DAY_COUNT = 90;
const DAYS_PER_YEAR = 365.25;
const DAYS_SINCE_BIRTHDAY = 100;

interface PersonOptions {
  now: Date;
  dayCount: number;
  clinicalLinkCode?: string;
}

interface DemoProfileIds {
  taroId: string;
  hanaId: string;
}

/** Creates the profile of `person` with `dayCount` days of records that end at `now`. */
export async function seedPerson(
  api: ApiClient,
  person: Person,
  { now, dayCount, clinicalLinkCode }: PersonOptions,
): Promise<History> {
  const history = createHistory(person.randomSeed, dayCount, now);
  const ageInDays = Math.round(person.age * DAYS_PER_YEAR) + DAYS_SINCE_BIRTHDAY;
  const isSelf = person.profile.relation === 'self';
  const createdAt = createInstant(addDays(history.today, -dayCount), isSelf ? '09:00' : '10:00');
  await api.putRecords('profiles', [
    {
      ...person.profile,
      id: history.profileId,
      isSelf,
      birthDate: addDays(history.today, -ageInDays),
      clinicalLinkCode,
      createdAt: formatTimestamp(createdAt),
    },
  ]);
  const medications = createMedications(person, history);
  await api.putRecords('medications', medications);
  await api.putRecords('dose-logs', createDoseLogs(person, history, medications));
  await api.putRecords('vitals', createVitals(person, history));
  await api.putRecords('meals', createMeals(person, history));
  await api.putRecords('checks', createChecks(person, history));
  return history;
}

export async function seedDemoAccount(
  api: ApiClient,
  hanaLinkCode: string,
  now: Date,
): Promise<DemoProfileIds> {
  const options = { now, dayCount: DEMO_DAY_COUNT };
  const taro = await seedPerson(api, TARO, options);
  const hana = await seedPerson(api, HANA, { ...options, clinicalLinkCode: hanaLinkCode });
  return { taroId: taro.profileId, hanaId: hana.profileId };
}
