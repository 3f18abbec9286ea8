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

export type Command =
  | EditCommand
  | { type: 'sync'; deviceIndex: number; faults: FaultCommand[] }
  | { type: 'kill'; deviceIndex: number; writeCount: number }
  | { type: 'setClock'; deviceIndex: number; offsetMs: number }
  | { type: 'discardRejected'; deviceIndex: number };

export interface Sequence {
  commands: Command[];
  pageSize: number | null;
  /** The command indexes before which the database is backed up and restored. */
  restore: { backupIndex: number; restoreIndex: number } | null;
}

const deviceIndex = fc.nat(DEVICE_COUNT - 1);

const editCommand: fc.Arbitrary<EditCommand> = fc.record({
  type: fc.constant('edit'),
  deviceIndex,
  action: fc.constantFrom('create', 'create', 'update', 'update', 'staleUpdate', 'delete'),
  resource: fc.constantFrom(...RESOURCES, 'vitals', 'dose-logs'),
  choices: fc.array(fc.noBias(fc.nat(59)), { minLength: 5, maxLength: 5 }),
  isInvalid: fc.noBias(fc.nat(9)).map((value) => value === 9),
});

const faultCommand: fc.Arbitrary<FaultCommand> = fc.record({
  drops: fc.constantFrom(null, null, null, 'request', 'response', 'response'),
  editInFlight: fc.option(editCommand, { freq: 2 }),
});

const syncCommand = fc.record({
  type: fc.constant('sync'),
  deviceIndex,
  faults: fc.array(faultCommand, { maxLength: 3 }),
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

const restore = fc
  .tuple(fc.nat(12), fc.nat(18))
  .map(([backupIndex, distance]) => ({ backupIndex, restoreIndex: backupIndex + distance }));

export const sequence: fc.Arbitrary<Sequence> = fc.record({
  commands: fc.array(command, { maxLength: 40, size: 'max' }),
  pageSize: fc.constantFrom(null, null, 3),
  restore: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: restore }),
});
