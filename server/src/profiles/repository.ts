import type { Queryable } from '../db/database.ts';
import type { Transaction } from '../db/transaction.ts';
import { createPage, type Page } from '../http/pagination.ts';
import { selectVersions } from '../records/repository.ts';
import type { StoredRow } from '../records/resourceDefinition.ts';
import type { AccountProfile, ProfileQuery } from './schema.ts';

const COLUMNS = `id, account_id AS "accountId", is_self AS "isSelf", name, birth_date AS "birthDate",
  sex, relation, clinical_link_code AS "clinicalLinkCode", health_store_linked AS "healthStoreLinked",
  created_at AS "createdAt", updated_at AS "updatedAt"`;

/** The self profile first, then in order of creation. */
export async function listProfiles(
  database: Queryable,
  accountId: string,
  { cursor, limit }: ProfileQuery,
): Promise<Page<AccountProfile>> {
  const rows = await database.query<AccountProfile>(
    `SELECT ${COLUMNS} FROM profiles
     WHERE account_id = $1
       AND ($2::boolean IS NULL OR (NOT is_self, created_at::timestamptz, id) > (NOT $2, $3, $4))
     ORDER BY NOT is_self, created_at::timestamptz, id LIMIT $5`,
    [accountId, ...(cursor ?? [null, null, null]), limit + 1],
  );
  return createPage(rows, limit, ({ isSelf, createdAt, id }) => [isSelf, createdAt, id]);
}

export async function findProfile(
  database: Queryable,
  accountId: string,
  id: string,
): Promise<AccountProfile | undefined> {
  const [profile] = await database.query<AccountProfile>(
    `SELECT ${COLUMNS} FROM profiles WHERE account_id = $1 AND id = $2`,
    [accountId, id],
  );
  return profile;
}

export function findProfileKinds(
  database: Queryable,
  accountId: string,
  ids: string[],
): Promise<{ id: string; isSelf: boolean }[]> {
  return database.query(
    'SELECT id, is_self AS "isSelf" FROM profiles WHERE account_id = $1 AND id = ANY($2)',
    [accountId, ids],
  );
}

export async function findSelfProfileId(
  database: Queryable,
  accountId: string,
): Promise<string | undefined> {
  const [profile] = await database.query<{ id: string }>(
    'SELECT id FROM profiles WHERE account_id = $1 AND is_self',
    [accountId],
  );
  return profile?.id;
}

export const FIND_PROFILE_VERSIONS = selectVersions(
  `SELECT ${COLUMNS}, '{}'::date[] AS dates, change_sequence AS "changeSequence"
   FROM profiles WHERE account_id = $1 AND id = key.id`,
);

export function upsertProfileRows(
  transaction: Transaction,
  accountId: string,
  rows: StoredRow<AccountProfile>[],
): void {
  transaction.enqueue(
    `INSERT INTO profiles (account_id, id, is_self, name, birth_date, sex, relation,
       clinical_link_code, health_store_linked, created_at, updated_at, change_sequence)
     SELECT $1, id, "isSelf", name, "birthDate", sex, relation,
       "clinicalLinkCode", "healthStoreLinked", "createdAt", "updatedAt", "changeSequence"
     FROM json_to_recordset($2) AS input (
       id uuid, "isSelf" boolean, name text, "birthDate" date, sex text, relation text,
       "clinicalLinkCode" text, "healthStoreLinked" boolean, "createdAt" text, "updatedAt" text,
       "changeSequence" bigint)
     ON CONFLICT (account_id, id) DO UPDATE SET
       name = excluded.name, birth_date = excluded.birth_date, sex = excluded.sex,
       relation = excluded.relation, clinical_link_code = excluded.clinical_link_code,
       health_store_linked = excluded.health_store_linked, updated_at = excluded.updated_at,
       change_sequence = excluded.change_sequence`,
    [accountId, JSON.stringify(rows)],
  );
}

/** The foreign keys delete the profile's records and points. */
export function deleteProfileRow(transaction: Transaction, accountId: string, id: string): void {
  transaction.enqueue('DELETE FROM profiles WHERE account_id = $1 AND id = $2', [accountId, id]);
}
