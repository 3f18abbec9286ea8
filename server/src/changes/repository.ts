import type { Queryable } from '../db/database.ts';
import type { Resource } from '../domain/records.ts';

interface FeedHead {
  epoch: string;
  lastSequence: number;
}

export interface ChangeKey {
  resource: Resource;
  id: string;
  changeSequence: number;
}

export async function findFeedHead(
  database: Queryable,
  accountId: string,
): Promise<FeedHead | undefined> {
  const [head] = await database.query<FeedHead>(
    `SELECT (SELECT epoch FROM database_epoch), change_sequence AS "lastSequence"
     FROM accounts WHERE id = $1`,
    [accountId],
  );
  return head;
}

/** The first `limit` changes with a sequence above `after` and up to `until`. */
export function listChangeKeys(
  database: Queryable,
  accountId: string,
  { after, until, limit }: { after: number; until: number; limit: number },
): Promise<ChangeKey[]> {
  return database.query(
    `SELECT resource, id, change_sequence AS "changeSequence" FROM changes
     WHERE account_id = $1 AND change_sequence > $2 AND change_sequence <= $3
     ORDER BY change_sequence LIMIT $4`,
    [accountId, after, until, limit],
  );
}

export async function replaceEpoch(database: Queryable): Promise<void> {
  await database.query('UPDATE database_epoch SET epoch = gen_random_uuid()');
}
