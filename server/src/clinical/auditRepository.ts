import type { Queryable } from '../db/database.ts';
import type { ClinicalKind } from '../domain/clinical.ts';

export type Actor = `account:${string}` | `operator:${string}`;

interface AuditEvent {
  actor: Actor;
  action:
    | `read-${ClinicalKind}`
    | 'issue-code'
    | 'revoke-code'
    | 'reissue-code'
    | 'import'
    | 'remove-import';
  patientIds: readonly number[];
  importId?: number;
}

/** Writes one row per patient. An audit row never holds a link code or clinical content. */
export async function insertAuditEvents(database: Queryable, event: AuditEvent): Promise<void> {
  await database.query(
    `INSERT INTO clinical_audit_events (actor, action, import_id, patient_id)
     SELECT $1, $2, $3, unnest($4::bigint[])`,
    [event.actor, event.action, event.importId ?? null, event.patientIds],
  );
}
