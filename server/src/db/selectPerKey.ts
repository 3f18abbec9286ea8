/**
 * SQL that runs `select` once for each row of `keys`, a FROM item with the alias `key`.
 *
 * `id = ANY($2)` is shorter, but when most accounts are small PostgreSQL plans it as a scan of the
 * whole account, which is slow for one with years of records. `OFFSET 0` keeps the planner from
 * rewriting the subquery into that plan, so each key is one index lookup.
 */
export function selectPerKey(keys: string, select: string): string {
  return `SELECT found.* FROM ${keys}, LATERAL (${select} OFFSET 0) AS found`;
}

/** `selectPerKey` for the ids in $2. */
export function selectPerId(select: string): string {
  return selectPerKey('unnest($2::uuid[]) AS key (id)', select);
}
