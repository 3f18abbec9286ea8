import { expect, test } from 'vitest';
import { createGlucoseCsv, createTestPatient, TEST_ACTOR } from '../../../test/clinicalFixtures.ts';
import { createObservation } from '../../../test/fhirFixtures.ts';
import { useTestServer } from '../../../test/testServer.ts';
import { removeImport } from './removeImport.ts';

const server = useTestServer();
const [FIRST, SECOND, THIRD] = ['1', '2', '3'].map((value) => createGlucoseCsv(value));
const CANCELLATION = JSON.stringify(createObservation({ status: 'cancelled' }));

const removeImportById = (importId) =>
  removeImport(server.database, { importId, actor: TEST_ACTOR });

test.each([
  ['deletes the rows that the import added', [FIRST], [0], []],
  ['keeps rows that the import only repeated', [FIRST, FIRST], [1], ['1']],
  ['restores the row that the import replaced', [FIRST, SECOND], [1], ['1']],
  ['restores the row that the import cancelled', [FIRST, CANCELLATION], [1], ['1']],
  ['keeps a later correction', [FIRST, SECOND, THIRD], [1], ['3']],
  ['keeps a later cancellation', [FIRST, SECOND, CANCELLATION], [1], []],
  ['restores nothing beside a later result', [FIRST, CANCELLATION, THIRD], [1], ['3']],
  ['restores the oldest row after both later imports', [FIRST, SECOND, THIRD], [1, 2], ['1']],
])('%s', async (_name, files, removedIndexes, expectedValues) => {
  const patient = await createTestPatient(server.database);
  const importIds = [];
  for (const file of files) importIds.push((await patient.importText(file)).importId);
  for (const index of removedIndexes) await removeImportById(importIds[index]);
  expect(await patient.listValues()).toEqual(expectedValues);
});

test('refuses an import that is already removed', async () => {
  const patient = await createTestPatient(server.database);
  const { importId } = await patient.importText(FIRST);
  await removeImportById(importId);
  await expect(removeImportById(importId)).rejects.toThrow('already removed');
});

test('refuses an unknown id', async () => {
  await expect(removeImportById(999_999)).rejects.toThrow('No import has the id 999999');
});
