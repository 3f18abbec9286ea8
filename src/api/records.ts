import type { AxiosInstance } from 'axios';

import type {
  Profile,
  RecordByResource,
  Resource,
  Timestamp,
} from '../../server/src/domain/records';

export const MAX_BATCH_SIZE = 500;

export interface BatchResult {
  id: string;
  status: number;
  errors?: unknown;
}

/** Returns one result per record, in the same order. */
export async function putRecords<R extends Resource>(
  client: AxiosInstance,
  resource: R,
  items: RecordByResource[R][],
): Promise<BatchResult[]> {
  return (await client.put<{ results: BatchResult[] }>(`/${resource}`, { items })).data.results;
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
  profile: Omit<Profile, 'updatedAt'>,
): Promise<Profile | null> {
  const body = { ...profile, updatedAt: undefined };
  return (await client.put<Profile | null>(`/profiles/${profile.id}`, body)).data;
}
