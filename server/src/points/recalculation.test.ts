import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createCheck,
  createDoseLog,
  createMeal,
  createMedication,
  createVital,
} from '../../test/factories.ts';
import { listItems, pullChanges, putBatch } from '../../test/records.ts';
import { useTestServer } from '../../test/testServer.ts';
import { addDays, getLocalDate } from '../domain/dates.ts';
import { listDoses } from '../domain/doses.ts';
import {
  calculateCheckAwards,
  calculateDoseAwards,
  calculateMealAwards,
  calculateVitalAwards,
} from '../domain/points.ts';
import { CHECK_KINDS, DOSE_STATUSES } from '../domain/records.ts';

const server = useTestServer();

// Near and far dates, so that records share days and check awards chain over several periods.
const DATES = [0, 1, 2, 20, 30, 31, 45, 61, 90].map((dayCount) => addDays('2025-01-01', dayCount));

const createId = (index) => `00000000-0000-4000-8000-00000000000${index}`;
const createIdArbitrary = (count) => fc.nat(count - 1).map(createId);
const dateArbitrary = fc.constantFrom(...DATES);
const doseTimesArbitrary = fc.subarray(['00:30', '23:30'], { minLength: 1 });
const createTimestampArbitrary = (dates) =>
  fc
    .tuple(
      fc.constantFrom(...dates),
      fc.constantFrom('00:30', '23:30'),
      fc.constantFrom('+14:00', '-12:00'),
    )
    .map(([date, time, offset]) => `${date}T${time}:00${offset}`);
const nearTimestampArbitrary = createTimestampArbitrary(DATES.slice(0, 3));

const FIELD_ARBITRARIES = {
  vitals: fc.record({
    id: createIdArbitrary(4),
    type: fc.constant('steps'),
    value1: fc.constantFrom(100, 5_000, 8_000),
    measuredAt: nearTimestampArbitrary,
  }),
  meals: fc.record({ id: createIdArbitrary(3), eatenAt: nearTimestampArbitrary }),
  checks: fc.record({
    id: createIdArbitrary(9),
    kind: fc.constantFrom(...CHECK_KINDS.slice(0, 2)),
    takenAt: createTimestampArbitrary(DATES),
  }),
  medications: fc.record({
    id: createIdArbitrary(2),
    times: doseTimesArbitrary,
    startDate: fc.constantFrom(...DATES.slice(0, 2)),
    endDate: fc.option(dateArbitrary),
    pastSchedules: fc.array(fc.record({ until: dateArbitrary, times: doseTimesArbitrary }), {
      maxLength: 1,
    }),
  }),
  'dose-logs': fc.record({
    id: createIdArbitrary(9),
    medicationId: createIdArbitrary(2),
    scheduledAt: nearTimestampArbitrary,
    status: fc.constantFrom('taken', 'taken', ...DOSE_STATUSES),
  }),
};

const FACTORIES = {
  vitals: createVital,
  meals: createMeal,
  checks: createCheck,
  medications: createMedication,
  'dose-logs': createDoseLog,
};

const operationArbitrary = fc.oneof(
  ...Object.entries(FIELD_ARBITRARIES).map(([resource, fields]) =>
    fc.record({
      resource: fc.constant(resource),
      items: fc.array(fields, { minLength: 1, maxLength: 6 }),
      isDeletion: fc.nat(4).map((value) => value === 0),
    }),
  ),
);

async function applyOperation(account, { resource, items, isDeletion }) {
  if (isDeletion) return account.delete(`/${resource}/${items[0].id}`).expect(204);
  return putBatch(
    account,
    resource,
    items.map((fields) => FACTORIES[resource](account.profileId, fields)),
  );
}

function calculateAllAwards(changes) {
  const listRecords = (name) =>
    changes.flatMap(({ resource, record }) => (resource === name && record ? [record] : []));
  const dayAwards = DATES.flatMap((date) => [
    ...calculateVitalAwards(
      date,
      listRecords('vitals').filter(({ measuredAt }) => getLocalDate(measuredAt) === date),
    ),
    ...calculateMealAwards(
      date,
      listRecords('meals').filter(({ eatenAt }) => getLocalDate(eatenAt) === date),
    ),
    ...calculateDoseAwards(
      date,
      listDoses(listRecords('medications'), listRecords('dose-logs'), date),
    ),
  ]);
  return [...dayAwards, ...calculateCheckAwards(listRecords('checks'))];
}

function describeAwards(awards) {
  return awards.map(({ date, reason, sourceRef }) => `${date} ${reason} ${sourceRef}`).sort();
}

test('after any writes and deletions, the stored points equal a calculation from all records', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 10, maxLength: 30 }),
    async (operations) => {
      const account = await server.createAccount();
      for (const operation of operations) await applyOperation(account, operation);

      const expected = calculateAllAwards((await pullChanges(account)).changes);

      expect(describeAwards(await listItems(account, 'points'))).toEqual(describeAwards(expected));
    },
  );

  await fc.assert(property, { seed: 1, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 30) });
}, 600_000);
