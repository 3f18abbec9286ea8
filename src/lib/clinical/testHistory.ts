import { parseTestValue, type TestResult } from '../../../server/src/domain/clinical';
import { normalizeName } from './grouping';

const MAX_SHORT_VALUE_LENGTH = 10;

export function listItemResults(tests: readonly TestResult[], item: string): TestResult[] {
  const name = normalizeName(item);
  return tests.filter((result) => normalizeName(result.item) === name);
}

export function hasSameUnit(left: TestResult, right: TestResult): boolean {
  return (
    normalizeName(left.unit ?? '').toLowerCase() === normalizeName(right.unit ?? '').toLowerCase()
  );
}

interface ChartedResult {
  result: TestResult;
  number: number;
}

/**
 * The results that one axis can show, oldest first: exact numbers in the unit of the newest such
 * result. A bound such as `<0.1` is not a measured value. `results` are newest first.
 */
export function listChartedResults(results: readonly TestResult[]): ChartedResult[] {
  const numericResults = results.flatMap((result) => {
    const value = parseTestValue(result.value);
    return value?.comparator === null ? [{ result, number: value.number }] : [];
  });
  const [newest] = numericResults;
  if (!newest) return [];
  return numericResults.filter(({ result }) => hasSameUnit(result, newest.result)).reverse();
}

export function formatValueWithUnit({ value, unit }: TestResult): string {
  return unit === null ? value : `${value} ${unit}`;
}

/** True for a value that is a sentence, such as a pathology finding. */
export function isNarrative({ value }: TestResult): boolean {
  return value.length > MAX_SHORT_VALUE_LENGTH;
}
