import type { AxiosInstance } from 'axios';

import type { Resource, Timestamp } from '../../server/src/domain/records';
import type { paths } from './schema';
import type { ApiSchemas } from './types';

export const MAX_BATCH_SIZE = 500;

type BatchItem =
  paths[`/${Resource}`]['put']['requestBody']['content']['application/json']['items'][number];

/** Returns one result per item, in the same order. */
export async function putRecords(
  client: AxiosInstance,
  resource: Resource,
  items: BatchItem[],
): Promise<ApiSchemas['BatchResult']['results']> {
  return (await client.put<ApiSchemas['BatchResult']>(`/${resource}`, { items })).data.results;
}

export async function deleteRecord(
  client: AxiosInstance,
  resource: Resource,
  id: string,
  deletedAt: Timestamp,
): Promise<void> {
  await client.delete(`/${resource}/${id}`, { params: { deletedAt } });
}

/** Writes at the server's time. Returns the stored profile, or `null` if it is deleted. */
export async function putProfile(
  client: AxiosInstance,
  profile: ApiSchemas['ProfileInput'] & { id: string },
): Promise<ApiSchemas['Profile'] | null> {
  const body = { ...profile, updatedAt: null };
  return (await client.put<ApiSchemas['Profile'] | null>(`/profiles/${profile.id}`, body)).data;
}
