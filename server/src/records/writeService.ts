import { createSessionEndedError } from '../auth/authenticate.ts';
import type { Database } from '../db/database.ts';
import { compareTimestamps, isInFuture } from '../domain/dates.ts';
import type { LocalDate, Timestamp } from '../domain/records.ts';
import { HttpError } from '../http/httpError.ts';
import { loadEntries, saveEntries, type Entries, type Entry } from './entries.ts';
import { lockAccount } from './repository.ts';
import type {
  RecordInput,
  ResourceDefinition,
  SyncedRecord,
  WriteRules,
  WriteScope,
} from './resourceDefinition.ts';

/** The stored record, `null` if the write lost to a deletion, or the reason it was refused. */
export type WriteResult<R> = R | null | HttpError;

interface LockedState<Input, R> {
  /** The change sequence reserved for the first id; those of the others follow. */
  firstSequence: number;
  stored: Entries<R>;
  rules: WriteRules<Input, R>;
}

/** Locks the account, passes the state of `ids` to `resolveEntries`, and stores its result. */
function runWrite<Input extends RecordInput, R extends SyncedRecord>(
  database: Database,
  definition: ResourceDefinition<Input, R>,
  { accountId, ids, inputs }: Omit<WriteScope<Input>, 'transaction'>,
  resolveEntries: (state: LockedState<Input, R>) => Entry<R>[] | Promise<Entry<R>[]>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    // Statements run in the order issued, so every read happens under the lock.
    const [firstSequence, stored, rules] = await Promise.all([
      lockAccount(transaction, accountId, ids.length),
      loadEntries(transaction, definition, accountId, ids),
      definition.loadWriteRules({ transaction, accountId, ids, inputs }),
    ]);
    if (firstSequence === undefined) throw createSessionEndedError();
    const entries = await resolveEntries({ firstSequence, stored, rules });
    const changesByProfile = saveEntries(transaction, definition, accountId, stored, entries);
    for (const [profileId, changes] of changesByProfile) {
      await rules.updatePoints?.(profileId, changes);
    }
  });
}

/** A device with a fast clock would otherwise win against every later edit. */
function resolveEditTime(claimedTime: Timestamp | null | undefined): Timestamp {
  return claimedTime && !isInFuture(claimedTime, Date.now())
    ? claimedTime
    : new Date().toISOString();
}

/** On a tie, the later arrival wins. */
function supersedesEntry(editedAt: Timestamp, entry: Entry<unknown>): boolean {
  return compareTimestamps(editedAt, entry.editedAt) >= 0;
}

function addDate(dates: LocalDate[], date: LocalDate | undefined): LocalDate[] {
  return date === undefined || dates.includes(date) ? dates : [...dates, date];
}

function assertUnchangedIdentity<R extends SyncedRecord>(
  definition: ResourceDefinition<RecordInput, R>,
  record: R,
  { record: stored, profileId }: Entry<R>,
): void {
  const field = stored && definition.immutableFields.find((key) => stored[key] !== record[key]);
  if (field) throw new HttpError(409, `${field} of a stored record cannot change`);
  if (profileId !== null && profileId !== definition.getProfileId(record)) {
    throw new HttpError(409, 'profileId of a stored or deleted record cannot change');
  }
}

async function resolveWrite<Input extends RecordInput, R extends SyncedRecord>(
  definition: ResourceDefinition<Input, R>,
  rules: WriteRules<Input, R>,
  input: Input & { id: string },
  current: Entry<R> | undefined,
  changeSequence: number,
): Promise<Entry<R>> {
  const { id } = input;
  const stored = current?.record ?? null;
  const updatedAt = resolveEditTime(input.updatedAt);
  const record = rules.createRecord(input, { id, updatedAt }, stored);
  const profileId = definition.getProfileId(record);
  const dates = addDate(current?.dates ?? [], definition.getDate?.(record));
  if (current) {
    assertUnchangedIdentity(definition, record, current);
    const isPermanentlyDeleted = stored === null && definition.isDeletionFinal;
    if (isPermanentlyDeleted || !supersedesEntry(updatedAt, current)) {
      // The new sequence delivers the winner to the losing device, and `dates` locates its copy.
      return { ...current, profileId, dates, changeSequence };
    }
  }
  await rules.acceptRecord?.(record, stored);
  return { id, record, profileId, editedAt: updatedAt, dates, changeSequence };
}

/** Applies `inputs` in order, in one transaction. A refused input does not affect the others. */
export async function writeRecords<Input extends RecordInput, R extends SyncedRecord>(
  database: Database,
  definition: ResourceDefinition<Input, R>,
  accountId: string,
  inputs: (Input & { id: string })[],
): Promise<WriteResult<R>[]> {
  const scope = { accountId, ids: inputs.map(({ id }) => id), inputs };
  const results: WriteResult<R>[] = [];
  await runWrite(database, definition, scope, async ({ firstSequence, stored, rules }) => {
    const written: Entries<R> = new Map();
    for (const [index, input] of inputs.entries()) {
      const current = written.get(input.id) ?? stored.get(input.id);
      try {
        const entry = await resolveWrite(definition, rules, input, current, firstSequence + index);
        written.set(entry.id, entry);
        results.push(entry.record);
      } catch (error) {
        if (!(error instanceof HttpError)) throw error;
        results.push(error);
      }
    }
    return [...written.values()];
  });
  return results;
}

export function deleteRecord<R extends SyncedRecord>(
  database: Database,
  definition: ResourceDefinition<RecordInput, R>,
  accountId: string,
  id: string,
  deletedAt: Timestamp | undefined,
): Promise<void> {
  const scope = { accountId, ids: [id], inputs: [] };
  return runWrite(database, definition, scope, ({ firstSequence, stored }) => {
    const editedAt = resolveEditTime(deletedAt);
    const current = stored.get(id) ?? { id, record: null, profileId: null, editedAt, dates: [] };
    const entry = { ...current, changeSequence: firstSequence };
    const isWinner = definition.isDeletionFinal || supersedesEntry(editedAt, entry);
    return [isWinner ? { ...entry, record: null, editedAt } : entry];
  });
}
