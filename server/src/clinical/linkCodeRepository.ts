import type { ClientBase } from 'pg';

/** The members of `codes`, each in canonical form, that are issued and not revoked. */
export async function findValidLinkCodes(
  database: Pick<ClientBase, 'query'>,
  codes: readonly string[],
): Promise<Set<string>> {
  const { rows } = await database.query<{ code: string }>(
    'SELECT code FROM clinical_link_codes WHERE code = ANY($1) AND revoked_at IS NULL',
    [codes],
  );
  return new Set(rows.map((row) => row.code));
}
