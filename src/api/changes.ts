import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './types';

type ChangePage = ApiSchemas['ChangePage'];

/** A `cursor` of `null` starts from the account's first change. */
export async function getChanges(
  client: AxiosInstance,
  cursor: string | null,
  limit: number,
): Promise<ChangePage> {
  const params = { cursor: cursor ?? undefined, limit };
  return (await client.get<ChangePage>('/changes', { params })).data;
}

/** The cursor that precedes every change. Unlike `null`, it is refused after a later restore. */
export async function getStartCursor(client: AxiosInstance): Promise<string> {
  return (await client.get<ApiSchemas['FeedStart']>('/changes/start')).data.cursor;
}
