import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addDays } from '../../server/src/domain/dates';
import type { LocalDate } from '../../server/src/domain/records';
import type { Backend } from '../runner/backend';
import { TEST_DAYS_AGO, type Patient } from './patients';

type Row = Record<string, string | number | undefined>;

function listTestRows({ tests, institution }: Patient, today: LocalDate): Row[] {
  return TEST_DAYS_AGO.flatMap((daysAgo, visitIndex) =>
    tests.map(({ values, ...test }) => ({
      testDate: addDays(today, -daysAgo),
      institution,
      value: values.split(' ')[visitIndex],
      ...test,
    })),
  );
}

function listPrescriptionRows({ prescriptions, institution }: Patient, today: LocalDate): Row[] {
  return prescriptions.flatMap(({ daysAgo, ...prescription }) =>
    daysAgo.map((dayCount) => ({
      prescribedOn: addDays(today, -dayCount),
      institution,
      ...prescription,
    })),
  );
}

function listCareWishRows({ careWishes, deputyRelation }: Patient, today: LocalDate): Row[] {
  return careWishes.map(({ daysAgo, ...careWish }) => ({
    recordedOn: addDays(today, -daysAgo),
    deputyRelation,
    ...careWish,
  }));
}

function formatCsv(rows: Row[]): string {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const quoteCell = (cell: Row[string] = ''): string => `"${String(cell).replaceAll('"', '""')}"`;
  const lines = [columns, ...rows.map((row) => columns.map((column) => row[column]))];
  return lines.map((cells) => cells.map(quoteCell).join(',')).join('\n');
}

/** Registers a patient without data and resolves with the link code. */
export async function issueLinkCode(backend: Backend, patientName: string): Promise<string> {
  const output = await backend.runClinicalCommand('issue-code', '--name', patientName);
  return output.trim().split('\n').at(-1) ?? '';
}

/** Loads `patient` through the operator's commands and resolves with the link code. */
export async function seedPatient(
  backend: Backend,
  patient: Patient,
  today: LocalDate,
): Promise<string> {
  const linkCode = await issueLinkCode(backend, patient.name);
  const directory = await mkdtemp(path.join(tmpdir(), 'ayumi-demo-'));
  const filePath = path.join(directory, 'demo.csv');
  try {
    for (const listRows of [listTestRows, listPrescriptionRows, listCareWishRows]) {
      await writeFile(filePath, formatCsv(listRows(patient, today)));
      await backend.runClinicalCommand('import', filePath, '--code', linkCode);
    }
  } finally {
    await rm(directory, { recursive: true });
  }
  return linkCode;
}
