import type { AxiosInstance } from 'axios';

import type { Award } from '../../server/src/domain/points';
import type { LocalDate, Resource } from '../../server/src/domain/records';
import type { ApiSchemas } from '../../src/api/types';
import { RECORD_SCHEMAS } from '../../src/lib/storage/records/recordSchemas';
import type { Store } from '../../src/lib/storage/store';
import type { Page } from '../../src/lib/storage/types';
import type { AnyRecord } from '../api/account';
import { DATE_RANGE } from './drafts';

export type Change = ApiSchemas['Change'];

/** Everything that a device and the server must agree on. */
interface Snapshot {
  records: AnyRecord[];
  points: Record<string, { awards: Award[]; total: number; awardDates: LocalDate[] }>;
}

async function readAllPages<T>(
  readPage: (cursor: string | null) => Promise<Page<T>>,
): Promise<T[]> {
  let page = await readPage(null);
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await readPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

async function listProfileRecords(
  store: Store,
  resource: Exclude<Resource, 'profiles'>,
  profileId: string,
): Promise<AnyRecord[]> {
  switch (resource) {
    case 'medications':
      return store.listMedications(profileId);
    case 'dose-logs':
      return store.listDoseLogs(profileId, DATE_RANGE);
    case 'checks':
      return store.listChecks(profileId);
    case 'meals':
      return readAllPages((cursor) => store.getMealPage(profileId, cursor));
    case 'vitals':
      return [
        ...(await readAllPages((cursor) => store.getVitalPage(profileId, 'steps', cursor))),
        ...(await readAllPages((cursor) => store.getVitalPage(profileId, 'bpSys_bpDia', cursor))),
      ];
  }
}

export async function listDeviceRecords(store: Store, resource: Resource): Promise<AnyRecord[]> {
  const profiles = await store.listProfiles();
  if (resource === 'profiles') return profiles;
  const lists = profiles.map(({ id }) => listProfileRecords(store, resource, id));
  return (await Promise.all(lists)).flat();
}

function sortRecords(records: AnyRecord[]): AnyRecord[] {
  return records.sort((left, right) => left.id.localeCompare(right.id));
}

function sortAwards(awards: Award[]): Award[] {
  return awards
    .map(({ date, reason, points, sourceRef }) => ({ date, reason, points, sourceRef }))
    .sort((left, right) => (left.date + left.reason).localeCompare(right.date + right.reason));
}

export async function readDeviceSnapshot(store: Store): Promise<Snapshot> {
  const resources = Object.keys(RECORD_SCHEMAS) as Resource[];
  const lists = await Promise.all(resources.map((resource) => listDeviceRecords(store, resource)));
  const points: Snapshot['points'] = {};
  for (const { id } of await store.listProfiles()) {
    const awards = sortAwards(await store.listAwards(id, DATE_RANGE));
    points[id] = { awards, ...(await store.getPointsOverview(id)) };
  }
  return { records: sortRecords(lists.flat()), points };
}

/** The server's current version of every record and deletion. */
export async function readServerChanges(client: AxiosInstance): Promise<Change[]> {
  return (await client.get<ApiSchemas['ChangePage']>('/changes?limit=1000')).data.changes;
}

export async function readServerSnapshot(
  client: AxiosInstance,
  changes: Change[],
): Promise<Snapshot> {
  const records = changes.flatMap(({ resource, record }) =>
    record ? [RECORD_SCHEMAS[resource].parse(record)] : [],
  );
  const points: Snapshot['points'] = {};
  for (const { id } of records.filter((record) => 'isSelf' in record)) {
    const { data } = await client.get<{ items: Award[] }>('/points', { params: { profileId: id } });
    const awards = sortAwards(data.items);
    const total = awards.reduce((sum, award) => sum + award.points, 0);
    points[id] = { awards, total, awardDates: [...new Set(awards.map(({ date }) => date))] };
  }
  return { records: sortRecords(records), points };
}
