import { v4 as createUuid } from 'uuid';

import type { CareWish, Prescription, TestResult } from '../../server/src/domain/clinical';
import type { ClinicalData } from '../../src/lib/clinical/cache';

export const LINK_CODE = 'ABCD-1234-EFGH';

export function createTestResult(overrides: Partial<TestResult> = {}): TestResult {
  return {
    id: createUuid(),
    clinicalLinkCode: LINK_CODE,
    testDate: '2026-06-01',
    institution: 'Sakura Clinic',
    item: 'HbA1c',
    value: '6.8',
    unit: '%',
    refLow: 4.9,
    refHigh: 6,
    flag: 'H',
    ...overrides,
  };
}

export function createPrescription(overrides: Partial<Prescription> = {}): Prescription {
  return {
    id: createUuid(),
    clinicalLinkCode: LINK_CODE,
    prescribedOn: '2026-06-01',
    institution: 'Sakura Clinic',
    drugName: 'Metformin 250mg',
    dose: '1回1錠',
    usage: 'After breakfast',
    days: 28,
    ...overrides,
  };
}

export function createCareWish(overrides: Partial<CareWish> = {}): CareWish {
  return {
    id: createUuid(),
    clinicalLinkCode: LINK_CODE,
    recordedOn: '2026-06-01',
    topic: 'Place of care',
    choice: 'At home',
    freeText: null,
    deputyRelation: 'Eldest son',
    ...overrides,
  };
}

/** One record of each kind. */
export function createClinicalData(overrides: Partial<ClinicalData> = {}): ClinicalData {
  return {
    patientName: 'Taro Yamada',
    fetchedAt: '2026-06-15T12:30:00+09:00',
    tests: [createTestResult()],
    prescriptions: [createPrescription()],
    careWishes: [createCareWish()],
    ...overrides,
  };
}
