import { truncate } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import {
  createGlucoseCsv,
  createTestPatient,
  importText,
  TEST_ACTOR,
  withTemporaryFile,
} from '../../../test/clinicalFixtures.ts';
import { createBundle, createObservation } from '../../../test/fhirFixtures.ts';
import { useTestServer } from '../../../test/testServer.ts';
import { revokeLinkCode } from '../linkCodeService.ts';
import { importFile } from './importFile.ts';

const server = useTestServer();
const NO_COUNTS = { added: 0, updated: 0, unchanged: 0, removed: 0, skipped: 0 };

describe('rows of one key', () => {
  test.each([
    [['98'], ['98'], { unchanged: 1 }],
    [['98'], ['89'], { updated: 1 }],
    [['98'], ['98', '98'], { unchanged: 1, added: 1 }],
    [['98', '140'], ['98'], { unchanged: 1, removed: 1 }],
    [['98', '140'], ['98', '145'], { unchanged: 1, updated: 1 }],
  ])('%j are replaced by %j', async (storedValues, newValues, expectedCounts) => {
    const patient = await createTestPatient(server.database);
    await patient.importText(createGlucoseCsv(...storedValues));
    const { counts } = await patient.importText(createGlucoseCsv(...newValues));
    expect(counts).toEqual({ ...NO_COUNTS, ...expectedCounts });
    expect(await patient.listValues()).toEqual(newValues);
  });

  test('are untouched by a file from another institution', async () => {
    const patient = await createTestPatient(server.database);
    await patient.importText(createGlucoseCsv('98'));
    await patient.importText(createGlucoseCsv('140'), { institution: '北医院' });
    expect(await patient.listValues()).toEqual(['98', '140']);
  });

  test("are untouched by another patient's file", async () => {
    const patient = await createTestPatient(server.database);
    const otherPatient = await createTestPatient(server.database);
    await patient.importText(createGlucoseCsv('98'));
    await otherPatient.importText(createGlucoseCsv('140'));
    expect(await patient.listValues()).toEqual(['98']);
  });

  test('are all kept when they fall in different batches', async () => {
    const patient = await createTestPatient(server.database);
    const { counts } = await patient.importText(createGlucoseCsv(...Array(2_001).fill('98')));
    expect(counts.added).toBe(2_001);
  });

  test('are stored once when one file is imported twice at the same time', async () => {
    const patient = await createTestPatient(server.database);
    await Promise.all([1, 2].map(() => patient.importText(createGlucoseCsv('98'))));
    expect(await patient.listValues()).toEqual(['98']);
  });

  test('are removed by a cancelled result', async () => {
    const patient = await createTestPatient(server.database);
    await patient.importText(createGlucoseCsv('98'));
    await patient.importText(JSON.stringify(createObservation({ status: 'cancelled' })));
    expect(await patient.listValues()).toEqual([]);
  });

  test('keep the repeat of a cancelled result in the same file', async () => {
    const patient = await createTestPatient(server.database);
    const bundle = createBundle(createObservation(), createObservation({ status: 'cancelled' }));
    await patient.importText(JSON.stringify(bundle));
    expect(await patient.listValues()).toEqual(['98']);
  });
});

describe('patients', () => {
  const createCsv = (...rows) =>
    `連携コード,患者番号,検査日,検査項目,結果値\n${rows.map((row) => `${row},20261218,血糖,98\n`).join('')}`;

  test('are named by code or by number within one file', async () => {
    const first = await createTestPatient(server.database);
    const second = await createTestPatient(server.database, '000123');
    await importText(server.database, createCsv(`${first.code.toLowerCase()},`, ',123'));
    expect([await first.listValues(), await second.listValues()]).toEqual([['98'], ['98']]);
  });

  test.each([
    ['an unknown code', '0000-0000-0000,', /^row 2, column clinicalLinkCode.*never issued/],
    ['an unknown number', ',999', /^row 2, column patientNumber.*999/],
    ['neither', ',', /^row 2: no patient is named/],
  ])('are refused when a row has %s', async (_name, cells, message) => {
    await expect(importText(server.database, createCsv(cells))).rejects.toThrow(message);
  });

  test("are refused when a row's code and number disagree", async () => {
    const { code } = await createTestPatient(server.database);
    await createTestPatient(server.database, '456');
    const result = importText(server.database, createCsv(`${code},456`));
    await expect(result).rejects.toThrow('belongs to another patient');
  });

  test('are refused when a row contradicts --code', async () => {
    const patient = await createTestPatient(server.database);
    const { code } = await createTestPatient(server.database);
    await expect(patient.importText(createCsv(`${code},`))).rejects.toThrow('patient of --code');
  });

  test('are refused under a revoked code', async () => {
    const patient = await createTestPatient(server.database);
    await revokeLinkCode(server.database, { code: patient.code, actor: TEST_ACTOR });
    await expect(patient.importText(createGlucoseCsv('98'))).rejects.toThrow('is revoked');
  });
});

test('stores nothing when a row after the first batch is faulty', async () => {
  const patient = await createTestPatient(server.database);
  const csv = createGlucoseCsv(...Array(2_500).fill('98'), '');
  await expect(patient.importText(csv)).rejects.toThrow('row 2502');
  expect(await patient.listValues()).toEqual([]);
});

test('counts the changes of a dry run without making them', async () => {
  const patient = await createTestPatient(server.database);
  await patient.importText(createGlucoseCsv('98'));
  const report = await patient.importText(createGlucoseCsv('89'), { isDryRun: true });
  expect(report).toMatchObject({ importId: null, counts: { updated: 1 } });
  expect(await patient.listValues()).toEqual(['98']);
});

test('refuses a file over 200 MB', async () => {
  const result = withTemporaryFile('', async (filePath) => {
    await truncate(filePath, 200_000_001);
    return importFile(server.database, { filePath, actor: TEST_ACTOR });
  });
  await expect(result).rejects.toThrow('larger than 200 MB');
});
