import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { issueLinkCode } from '../../src/clinical/linkCodeService.ts';
import { TEST_ACTOR } from '../clinicalFixtures.ts';
import { createMedication } from '../factories.ts';
import { pullChanges, saveRecord } from '../records.ts';
import { useTestServer } from '../testServer.ts';
import { document, findViolation, operations } from './openApi.ts';
import {
  createMutationArbitrary,
  createRecords,
  createValidRequest,
  sendRequest,
} from './requests.ts';

const server = useTestServer({ RATE_LIMIT_PER_MINUTE: '1000000' });

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 60);
const OTHER_ACCOUNT_TEXT = 'text of the other account';

/** An account with one record of each resource, whose free text is `text`. */
async function createFixture(text) {
  const account = await server.createAccount();
  const patient = { name: text, patientNumber: null, actor: TEST_ACTOR };
  const { code: linkCode } = await issueLinkCode(server.database, patient);
  const medication = await saveRecord(account, 'medications', createMedication(account.profileId));
  const fixture = { ...account, linkCode, medicationId: medication.id };
  const records = createRecords(fixture);
  for (const [resource, record] of Object.entries(records)) {
    await saveRecord(account, resource, { ...record, name: text, note: text, description: text });
  }
  return {
    ...fixture,
    ids: [account.profileId, medication.id, ...Object.values(records).map(({ id }) => id)],
  };
}

function nameOperations(selected) {
  return selected.map((operation) => [
    `${operation.method.toUpperCase()} ${operation.path}`,
    operation,
  ]);
}

const operationsWithInput = operations.filter(
  ({ parameters, requestBody }) => parameters || requestBody,
);
const protectedOperations = operations.filter(({ security }) => security.length > 0);

test('openapi.json is current', async () => {
  const committed = JSON.parse(
    await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'),
  );

  expect(committed).toEqual(JSON.parse(JSON.stringify(document)));
});

test.each(nameOperations(operations.filter(({ operationId }) => operationId !== 'verifyCode')))(
  '%s accepts a valid request and responds as documented',
  async (_name, operation) => {
    const fixture = await createFixture('Hana');

    const response = await sendRequest(
      server.url,
      fixture.accessToken,
      operation,
      createValidRequest(operation, fixture),
    );

    expect(response.status).toBeLessThan(300);
    expect(findViolation(operation, response)).toBeNull();
  },
);

test.each(nameOperations(protectedOperations))(
  '%s refuses an invalid access token',
  async (_name, operation) => {
    const request = { path: { id: randomUUID(), code: 'AB01-CD23-EF45' }, query: {} };

    expect((await sendRequest(server.url, 'invalid', operation, request)).status).toBe(401);
  },
);

test.each(nameOperations(operationsWithInput))(
  '%s answers bad requests as documented, without touching another account',
  async (_name, operation) => {
    const caller = await createFixture('Hana');
    const otherAccount = await createFixture(OTHER_ACCOUNT_TEXT);
    const otherFeed = await pullChanges(otherAccount);
    const requests = createMutationArbitrary(createValidRequest(operation, caller), [
      ...otherAccount.ids,
      otherAccount.linkCode,
    ]);

    const property = fc.asyncProperty(requests, async (request) => {
      const response = await sendRequest(server.url, caller.accessToken, operation, request);

      expect(response.status).toBeLessThan(500);
      expect(findViolation(operation, response)).toBeNull();
      expect(response.text ?? '').not.toContain(OTHER_ACCOUNT_TEXT);
    });
    await fc.assert(property, { seed: 1, numRuns: RUN_COUNT });

    expect(await pullChanges(otherAccount)).toEqual(otherFeed);
  },
  600_000,
);
