import type { Writable } from 'node:stream';
import type { Database, Queryable } from '../db/database.ts';
import { HttpError } from '../http/httpError.ts';
import type { Language } from '../languages.ts';
import { findProfile } from '../profiles/repository.ts';
import { writeCsvArchive } from './csvArchive.ts';
import { writeFhirBundle } from './fhirBundle.ts';
import { LABELS } from './labels.ts';
import { openProfileRecords } from './profileRecords.ts';
import { startSnapshot } from './repository.ts';

const WRITERS = { csv: writeCsvArchive, fhir: writeFhirBundle };

interface ExportRequest {
  accountId: string;
  profileId: string;
  format: keyof typeof WRITERS;
  language: Language;
}

/** A stream can outlive the transaction, whose connection then serves another request. */
function bindToSignal(transaction: Queryable, signal: AbortSignal): Queryable {
  return {
    query(sql, values) {
      signal.throwIfAborted();
      return transaction.query(sql, values);
    },
  };
}

/**
 * Writes one snapshot of a profile's records, reading no faster than `output` accepts them.
 * Throws a 404 before writing anything. A later failure destroys `output`.
 */
export function exportProfile(
  database: Database,
  { accountId, profileId, format, language }: ExportRequest,
  output: Writable,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await startSnapshot(transaction);
    const profile = await findProfile(transaction, accountId, profileId);
    if (!profile) throw new HttpError(404, `Profile ${profileId} does not exist`);
    const controller = new AbortController();
    try {
      const snapshot = bindToSignal(transaction, controller.signal);
      const records = await openProfileRecords(snapshot, accountId, profile);
      await WRITERS[format](records, LABELS[language], output, controller.signal);
    } finally {
      controller.abort();
    }
  });
}
