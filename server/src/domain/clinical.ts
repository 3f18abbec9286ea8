import type { LocalDate } from './records.ts';

export const TEST_FLAGS = ['H', 'L', 'N'] as const;

export type TestFlag = (typeof TEST_FLAGS)[number];

export interface TestResult {
  id: string;
  clinicalLinkCode: string;
  testDate: LocalDate;
  institution: string | null;
  item: string;
  /** Verbatim from the source, for example `6.0`, `<0.1` or `陰性`. */
  value: string;
  unit: string | null;
  refLow: number | null;
  refHigh: number | null;
  /** `null` is unknown, which must never be displayed as normal. */
  flag: TestFlag | null;
}

export interface Prescription {
  id: string;
  clinicalLinkCode: string;
  prescribedOn: LocalDate;
  institution: string | null;
  drugName: string;
  dose: string | null;
  usage: string | null;
  days: number | null;
}

export interface CareWish {
  id: string;
  clinicalLinkCode: string;
  recordedOn: LocalDate;
  topic: string;
  choice: string;
  freeText: string | null;
  deputyRelation: string | null;
}

/** The record type of each `/clinical/{code}/...` route, by its last path segment. */
export interface ClinicalRecordByKind {
  tests: TestResult;
  prescriptions: Prescription;
  'care-wishes': CareWish;
}

export const CLINICAL_KINDS = ['tests', 'prescriptions', 'care-wishes'] as const;

export type ClinicalKind = (typeof CLINICAL_KINDS)[number];

type Comparator = '<' | '<=' | '>=' | '>';

interface NumericValue {
  /** `null` for an exact value; otherwise `number` is only a bound of the measured value. */
  comparator: Comparator | null;
  number: number;
}

const COMPARATOR_BY_TEXT: Partial<Record<string, Comparator>> = {
  '<': '<',
  未満: '<',
  '<=': '<=',
  '≤': '<=',
  '≦': '<=',
  以下: '<=',
  '>=': '>=',
  '≥': '>=',
  '≧': '>=',
  以上: '>=',
  '>': '>',
};

const NUMERIC_VALUE_PATTERN =
  /^(<=|>=|[<>≤≦≥≧])?\s*([+-]?(?:(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d+)?|\.\d+)(?:[eE][+-]?\d{1,2})?)\s*(未満|以下|以上)?$/;

/** Parses `6.0`, `１，２００`, `<0.1` or `60以上`. Returns `null` for a qualitative value. */
export function parseTestValue(value: string): NumericValue | null {
  const text = value.normalize('NFKC').replace('\u2212', '-').trim();
  const [, prefix, digits, suffix] = NUMERIC_VALUE_PATTERN.exec(text) ?? [];
  if (digits === undefined || (prefix && suffix)) return null;
  return {
    comparator: COMPARATOR_BY_TEXT[prefix ?? suffix ?? ''] ?? null,
    number: Number(digits.replace(/,/g, '')),
  };
}

function calculateNumericFlag(value: NumericValue, low: number, high: number): TestFlag | null {
  const { comparator, number } = value;
  if (comparator === null) {
    if (number < low) return 'L';
    return number > high ? 'H' : 'N';
  }
  if (comparator === '<' || comparator === '<=') {
    if (number < low || (number === low && comparator === '<')) return 'L';
    // A quantity whose range starts at 0 cannot be negative, so it has no low result either.
    const hasLowResults = low !== -Infinity && low !== 0;
    return !hasLowResults && number <= high ? 'N' : null;
  }
  if (number > high || (number === high && comparator === '>')) return 'H';
  return high === Infinity && number >= low ? 'N' : null;
}

/** The flag that follows from the range, bounds inclusive, or `null` when it is not certain. */
export function calculateFlag(
  result: Pick<TestResult, 'value' | 'refLow' | 'refHigh'>,
): TestFlag | null {
  const { value, refLow, refHigh } = result;
  const numericValue = parseTestValue(value);
  if (numericValue === null || (refLow === null && refHigh === null)) return null;
  return calculateNumericFlag(numericValue, refLow ?? -Infinity, refHigh ?? Infinity);
}

/** The prefix of a `dose` text, which states what its amount refers to. */
export const DOSE_PREFIXES = { perAdministration: '1回', perDay: '1日', total: '全量' } as const;

/** True if `dose` is exactly one amount per administration, such as `1回2錠`. */
export function isPerAdministrationDose(dose: string): boolean {
  const [first, ...amounts] = dose.normalize('NFKC').trim().split(DOSE_PREFIXES.perAdministration);
  const [amount = ''] = amounts;
  const hasOtherAmount = [DOSE_PREFIXES.perDay, DOSE_PREFIXES.total, ' / '].some((text) =>
    amount.includes(text),
  );
  return first === '' && amounts.length === 1 && amount !== '' && !hasOtherAmount;
}
