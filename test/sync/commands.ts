import fc from 'fast-check';

import type { Resource } from '../../server/src/domain/records';
import { RESOURCES } from '../../src/lib/storage/records/recordSchemas';

export const DEVICE_COUNT = 3;

const MINUTE_MS = 60_000;
// None is close to the server's 5-minute tolerance, nor is any difference of two.
const CLOCK_OFFSETS_MS = [-1_440, -10, -0.5, 0, 0.5, 10, 1_440].map((count) => count * MINUTE_MS);

export interface EditCommand {
  type: 'edit';
  deviceIndex: number;
  /** `staleUpdate` saves over any earlier version, as an open form or an Undo does. */
  action: 'create' | 'update' | 'staleUpdate' | 'delete';
  resource: Resource;
  /** Selects the record and its values. */
  choices: number[];
  /** Makes the server answer 422. */
  isInvalid: boolean;
}

export interface FaultCommand {
  drops: 'request' | 'response' | null;
  editInFlight: EditCommand | null;
}

/** Restores the latest backup. The start of a sequence is the first one. */
export interface RestoreCommand {
  type: 'restore';
  deviceIndex: number;
  /** The device syncs at once, and the backup is restored again during this request of it. */
  secondRestoreRequestIndex: number | null;
}

export type Command =
  | EditCommand
  | RestoreCommand
  | { type: 'backup' }
  | { type: 'corrupt'; deviceIndex: number; keyChoice: number }
  | { type: 'sync'; deviceIndex: number; faults: FaultCommand[] }
  | { type: 'kill'; deviceIndex: number; writeCount: number }
  | { type: 'setClock'; deviceIndex: number; offsetMs: number }
  | { type: 'discardRejected'; deviceIndex: number };

export interface Sequence {
  commands: Command[];
  pageSize: number | null;
}

const deviceIndex = fc.nat(DEVICE_COUNT - 1);

const editCommand: fc.Arbitrary<EditCommand> = fc.record({
  type: fc.constant('edit'),
  deviceIndex,
  action: fc.constantFrom('create', 'create', 'update', 'update', 'staleUpdate', 'delete'),
  resource: fc.constantFrom(...RESOURCES, 'vitals', 'dose-logs'),
  choices: fc.array(fc.noBias(fc.nat(59)), { minLength: 5, maxLength: 5 }),
  isInvalid: fc.noBias(fc.nat(5)).map((value) => value === 5),
});

const faultCommand: fc.Arbitrary<FaultCommand> = fc.record({
  drops: fc.constantFrom(null, null, null, 'request', 'response', 'response'),
  editInFlight: fc.option(editCommand, { freq: 2 }),
});

const syncCommand = fc.record({
  type: fc.constant('sync'),
  deviceIndex,
  faults: fc.array(faultCommand, { maxLength: 5 }),
});

const killCommand = fc.record({ type: fc.constant('kill'), deviceIndex, writeCount: fc.nat(3) });

const clockCommand = fc.record({
  type: fc.constant('setClock'),
  deviceIndex,
  offsetMs: fc.constantFrom(...CLOCK_OFFSETS_MS),
});

const discardCommand = fc.record({ type: fc.constant('discardRejected'), deviceIndex });

const command: fc.Arbitrary<Command> = fc.oneof(
  { weight: 10, arbitrary: editCommand },
  { weight: 6, arbitrary: syncCommand },
  { weight: 1, arbitrary: killCommand },
  { weight: 1, arbitrary: clockCommand },
  { weight: 1, arbitrary: discardCommand },
);

const backupCommand = fc.record({ type: fc.constant('backup') });

const restoreCommand = fc.record({
  type: fc.constant('restore'),
  deviceIndex,
  secondRestoreRequestIndex: fc.option(fc.noBias(fc.nat(7)), { freq: 2 }),
});

const corruptCommand = fc.record({
  type: fc.constant('corrupt'),
  deviceIndex,
  keyChoice: fc.noBias(fc.nat(999)),
});

const commandOrRestore: fc.Arbitrary<Command> = fc.oneof(
  { weight: 25, arbitrary: command },
  { weight: 1, arbitrary: backupCommand },
  { weight: 2, arbitrary: restoreCommand },
);

function createList(item: fc.Arbitrary<Command>, maxLength: number): fc.Arbitrary<Command[]> {
  return fc.array(item, { maxLength, size: 'max' });
}

// One corruption and no restore: a second loss can destroy the last copy of a record.
const commandsWithCorruption = fc
  .tuple(createList(command, 25), corruptCommand, createList(command, 14))
  .map(([before, corruption, after]) => [...before, corruption, ...after]);

export const sequence: fc.Arbitrary<Sequence> = fc.record({
  commands: fc.oneof(
    { weight: 1, arbitrary: createList(command, 40) },
    { weight: 2, arbitrary: createList(commandOrRestore, 40) },
    { weight: 1, arbitrary: commandsWithCorruption },
  ),
  pageSize: fc.constantFrom(null, null, 3),
});
