import { createSessionEndedError } from '../auth/authenticate.ts';
import { checkResource } from '../checks/service.ts';
import { groupBy } from '../collections.ts';
import type { Queryable } from '../db/database.ts';
import { EPOCH_CHANGED_PROBLEM } from '../domain/problemTypes.ts';
import type { Resource } from '../domain/records.ts';
import { doseLogResource } from '../dose-logs/service.ts';
import { HttpError } from '../http/httpError.ts';
import { encodeCursor } from '../http/pagination.ts';
import { mealResource } from '../meals/service.ts';
import { medicationResource } from '../medications/service.ts';
import { profileResource } from '../profiles/service.ts';
import { loadEntries, type Entries } from '../records/entries.ts';
import type { EntrySource, SyncedRecord } from '../records/resourceDefinition.ts';
import { vitalResource } from '../vitals/service.ts';
import { findFeedHead, listChangeKeys, type ChangeKey } from './repository.ts';
import type { Change, ChangePage, ChangeQuery } from './schema.ts';

const SOURCES: Record<Resource, EntrySource<SyncedRecord>> = {
  profiles: profileResource,
  vitals: vitalResource,
  medications: medicationResource,
  'dose-logs': doseLogResource,
  meals: mealResource,
  checks: checkResource,
};

async function loadChanges(
  database: Queryable,
  accountId: string,
  keys: ChangeKey[],
): Promise<Change[]> {
  const entriesByResource = new Map<Resource, Entries<SyncedRecord>>();
  for (const [resource, resourceKeys] of groupBy(keys, (key) => key.resource)) {
    const ids = resourceKeys.map(({ id }) => id);
    entriesByResource.set(resource, await loadEntries(database, SOURCES[resource], accountId, ids));
  }
  return keys.flatMap(({ resource, id, changeSequence }) => {
    const entry = entriesByResource.get(resource)?.get(id);
    // Changed or deleted since its key was read: that later change is ahead of the new cursor.
    if (entry?.changeSequence !== changeSequence) return [];
    const { record, profileId, dates, editedAt } = entry;
    return [{ resource, id, record, profileId, dates, deletedAt: record ? null : editedAt }];
  });
}

/** Unlike no cursor at all, this one becomes a 410 if the database is restored before its use. */
export async function getStartCursor(database: Queryable, accountId: string): Promise<string> {
  const head = await findFeedHead(database, accountId);
  if (!head) throw createSessionEndedError();
  return encodeCursor([head.epoch, accountId, 0]);
}

export async function listChanges(
  database: Queryable,
  accountId: string,
  { cursor, limit }: ChangeQuery,
): Promise<ChangePage> {
  const head = await findFeedHead(database, accountId);
  if (!head) throw createSessionEndedError();
  const { epoch, lastSequence: until } = head;
  const [cursorEpoch, cursorAccountId, after] = cursor ?? [epoch, accountId, 0];
  if (cursorEpoch !== epoch) {
    const message = 'The database was restored; send every record again and pull from the start';
    throw new HttpError(410, message, { type: EPOCH_CHANGED_PROBLEM });
  }
  if (cursorAccountId !== accountId || after > until) {
    throw new HttpError(
      410,
      'The cursor is obsolete; send every record again and pull from the start',
    );
  }
  const keys =
    after < until
      ? await listChangeKeys(database, accountId, { after, until, limit: limit + 1 })
      : [];
  const firstOmittedKey = keys[limit];
  const lastDelivered = firstOmittedKey ? firstOmittedKey.changeSequence - 1 : until;
  return {
    changes: await loadChanges(database, accountId, keys.slice(0, limit)),
    cursor: encodeCursor([epoch, accountId, lastDelivered]),
    hasMore: firstOmittedKey !== undefined,
  };
}
