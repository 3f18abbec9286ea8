import { v5 as createUuidV5 } from 'uuid';
import { groupBy } from '../collections.ts';
import type { Queryable } from '../db/database.ts';
import { getLocalDate, getLocalTime, listDates } from '../domain/dates.ts';
import { listDoses, type Dose } from '../domain/doses.ts';
import { getDoseIdName, ID_NAMESPACE } from '../domain/ids.ts';
import { createPage, type Page } from '../http/pagination.ts';
import { listProfileMedications } from '../medications/repository.ts';
import { listDoseLogs } from './repository.ts';
import type { DoseQuery, ListedDose } from './schema.ts';

function toListedDose({ log, medicationId, date, time }: Dose, profileId: string): ListedDose {
  return (
    log ?? {
      id: createUuidV5(getDoseIdName(medicationId, date, time), ID_NAMESPACE),
      profileId,
      medicationId,
      scheduledAt: `${date}T${time}:00`,
      status: 'pending',
      loggedAt: null,
      updatedAt: null,
    }
  );
}

function getKey({ scheduledAt, id }: ListedDose): string[] {
  return [getLocalDate(scheduledAt), getLocalTime(scheduledAt), id];
}

/** Every part of a key has a fixed width, so joined keys sort like the keys. */
function getSortKey(dose: ListedDose): string {
  return getKey(dose).join();
}

/** Every dose of the range, with or without a log, in order of scheduled time. */
export async function listProfileDoses(
  database: Queryable,
  accountId: string,
  { profileId, from, to, cursor, limit }: DoseQuery,
): Promise<Page<ListedDose>> {
  const firstDate = cursor && cursor[0] > from ? cursor[0] : from;
  const [medications, logs] = await Promise.all([
    listProfileMedications(database, accountId, profileId),
    listDoseLogs(database, accountId, profileId, firstDate, to),
  ]);
  const logsByDate = groupBy(logs, ({ scheduledAt }) => getLocalDate(scheduledAt));
  const cursorKey = cursor?.join() ?? '';
  const doses: ListedDose[] = [];
  for (const date of listDates(firstDate, to)) {
    const dayDoses = listDoses(medications, logsByDate.get(date) ?? [], date)
      .map((dose) => toListedDose(dose, profileId))
      .filter((dose) => getSortKey(dose) > cursorKey)
      .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
    doses.push(...dayDoses.slice(0, limit + 1));
    if (doses.length > limit) break;
  }
  return createPage(doses, limit, getKey);
}
