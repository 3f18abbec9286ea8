import type { Response, Test } from 'supertest';
import type { ChangePage } from '../src/changes/schema.ts';
import type { FieldError } from '../src/http/fieldErrors.ts';
import type { PointEvent } from '../src/points/schema.ts';
import type { ApiClient } from './apiClient.ts';
import type { RecordBody } from './factories.ts';
import type { TestAccount } from './testAccount.ts';

export function putRecord(client: ApiClient, resource: string, record: RecordBody): Test {
  return client.put(`/${resource}/${record.id}`, record);
}

/** Writes `record` as a precondition: throws unless the status is 200. */
export async function saveRecord(
  client: ApiClient,
  resource: string,
  record: RecordBody,
): Promise<RecordBody> {
  await putRecord(client, resource, record).expect(200);
  return record;
}

/** Writes a batch and returns the status of each item. */
export async function putBatch(
  client: ApiClient,
  resource: string,
  items: unknown[],
): Promise<number[]> {
  const { body } = await client.put(`/${resource}`, { items }).expect(200);
  return body.results.map(({ status }: { status: number }) => status);
}

/** Follows `nextCursor` to the end. The profile defaults to the self profile. */
export async function listItems<Item = RecordBody>(
  account: TestAccount,
  resource: string,
  query: object = {},
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { body } = await account
      .get(`/${resource}`, { profileId: account.profileId, ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** The self profile's point events as sorted `date reason points` strings. */
export async function listAwards(account: TestAccount): Promise<string[]> {
  const events = await listItems<PointEvent>(account, 'points');
  return events.map(({ date, reason, points }) => `${date} ${reason} ${points}`).sort();
}

/** The errors of a 422 as `field code` strings; none for any other status. */
export function listFieldErrors({ status, body }: Response): string[] {
  return status === 422 ? body.errors.map(({ field, code }: FieldError) => `${field} ${code}`) : [];
}

/** Pulls the change feed from `cursor` to its end. */
export async function pullChanges(
  client: ApiClient,
  { cursor, limit }: { cursor?: string; limit?: number } = {},
): Promise<ChangePage> {
  const { body } = await client.get('/changes', { cursor, limit }).expect(200);
  if (!body.hasMore) return body;
  const rest = await pullChanges(client, { cursor: body.cursor, limit });
  return { ...rest, changes: [...body.changes, ...rest.changes] };
}
