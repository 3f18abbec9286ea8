import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  importFile,
  type ImportReport,
  type ImportRequest,
} from '../src/clinical/import/importFile.ts';
import { issueLinkCode } from '../src/clinical/linkCodeService.ts';
import { listClinicalRecords } from '../src/clinical/recordRepository.ts';
import type { Database } from '../src/db/database.ts';
import type { ClinicalKind, ClinicalRecordByKind } from '../src/domain/clinical.ts';

export const TEST_ACTOR = 'operator:test';

export async function withTemporaryFile<T>(
  content: string | Buffer,
  work: (filePath: string) => Promise<T>,
): Promise<T> {
  const directory = await mkdtemp(join(tmpdir(), 'ayumi-clinical-'));
  try {
    const filePath = join(directory, 'input');
    await writeFile(filePath, content);
    return await work(filePath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

export function importText(
  database: Database,
  text: string,
  options: Partial<ImportRequest> = {},
): Promise<ImportReport> {
  return withTemporaryFile(text, (filePath) =>
    importFile(database, { filePath, actor: TEST_ACTOR, ...options }),
  );
}

interface TestPatient {
  id: number;
  code: string;
  importText(text: string, options?: Partial<ImportRequest>): Promise<ImportReport>;
  listRecords<Kind extends ClinicalKind>(kind: Kind): Promise<ClinicalRecordByKind[Kind][]>;
  /** The `value` of each current test result. */
  listValues(): Promise<string[]>;
}

export async function createTestPatient(
  database: Database,
  patientNumber: string | null = null,
): Promise<TestPatient> {
  const request = { name: '山田 花', patientNumber, actor: TEST_ACTOR } as const;
  const { patient, code } = await issueLinkCode(database, request);
  const query = { patientId: patient.id, code, limit: 10_000 };
  const listRecords: TestPatient['listRecords'] = async (kind) =>
    (await listClinicalRecords(database, kind, query)).items;
  return {
    id: patient.id,
    code,
    importText: (text, options) => importText(database, text, { code, ...options }),
    listRecords,
    listValues: async () => (await listRecords('tests')).map(({ value }) => value),
  };
}

/** A CSV file of glucose results on one date, which therefore share one key. */
export function createGlucoseCsv(...values: string[]): string {
  return `testDate,item,value\n${values.map((value) => `2026-12-18,血糖,${value}\n`).join('')}`;
}
