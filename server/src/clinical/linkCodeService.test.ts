import { expect, test } from 'vitest';
import { createGlucoseCsv, createTestPatient, TEST_ACTOR } from '../../test/clinicalFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { normalizeLinkCode } from '../domain/linkCodes.ts';
import { removeImport } from './import/removeImport.ts';
import { findValidLinkCodes } from './linkCodeRepository.ts';
import { reissueLinkCode, revokeLinkCode } from './linkCodeService.ts';

const server = useTestServer();

const reissueCode = (patient) =>
  reissueLinkCode(server.database, { ...patient, actor: TEST_ACTOR });
const revokeCode = (code) => revokeLinkCode(server.database, { code, actor: TEST_ACTOR });
const listValidCodes = async (codes) => [...(await findValidLinkCodes(server.database, codes))];

test('issues a code in canonical form', async () => {
  const { code } = await createTestPatient(server.database);
  expect(normalizeLinkCode(code)).toBe(code);
});

test('refuses a patient number that is already registered', async () => {
  await createTestPatient(server.database, 'A-1');
  await expect(createTestPatient(server.database, 'ａ-１')).rejects.toThrow('already registered');
});

test('revokes a code typed in any case and spacing', async () => {
  const { code } = await createTestPatient(server.database);
  await revokeCode(code.toLowerCase().replaceAll('-', ' '));
  expect(await listValidCodes([code])).toEqual([]);
});

test('replaces a lost code by patient number', async () => {
  const patient = await createTestPatient(server.database, '77');
  const { code } = await reissueCode({ patientNumber: '77' });
  expect(await listValidCodes([patient.code, code])).toEqual([code]);
});

test('reissues a revoked code for the same patient', async () => {
  const { id, code } = await createTestPatient(server.database);
  await revokeCode(code);
  expect((await reissueCode({ code })).patient.id).toBe(id);
});

test('refuses to reissue a code that has already been replaced', async () => {
  const { code } = await createTestPatient(server.database);
  await reissueCode({ code });
  await expect(reissueCode({ code })).rejects.toThrow('already been replaced');
});

test('keeps the current code when the replaced one is revoked again', async () => {
  const patient = await createTestPatient(server.database);
  const { code } = await reissueCode({ code: patient.code });
  await revokeCode(patient.code);
  expect(await listValidCodes([code])).toEqual([code]);
});

test('audits every operator action but a dry run', async () => {
  const patient = await createTestPatient(server.database);
  await patient.importText(createGlucoseCsv('98'), { isDryRun: true });
  const { importId } = await patient.importText(createGlucoseCsv('98'));
  await removeImport(server.database, { importId, actor: TEST_ACTOR });
  await revokeCode((await reissueCode({ code: patient.code })).code);

  const events = await server.database.query(
    'SELECT actor, action FROM clinical_audit_events WHERE patient_id = $1 ORDER BY id',
    [patient.id],
  );
  const actions = ['issue-code', 'import', 'remove-import', 'reissue-code', 'revoke-code'];
  expect(events).toEqual(actions.map((action) => ({ actor: TEST_ACTOR, action })));
});
