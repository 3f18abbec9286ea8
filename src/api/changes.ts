import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './types';

type ChangePage = ApiSchemas['ChangePage'];

// A page is stored in one transaction, during which the user's own saves wait.
const PAGE_SIZE = 500;

/** A `cursor` of `null` starts from the account's first change. */
export async function getChanges(
  client: AxiosInstance,
  cursor: string | null,
): Promise<ChangePage> {
  const params = { cursor: cursor ?? undefined, limit: PAGE_SIZE };
  return (await client.get<ChangePage>('/changes', { params })).data;
}
