import { listUnique } from '../../collections.ts';
import type { TestResult } from '../../domain/clinical.ts';
import { parseInterpretation, resolveFlag, type Interpretation } from '../import/fieldRules.ts';
import { getConceptText, hasCode } from './elements.ts';
import type { Quantity, Result } from './schemas.ts';

type Bounds = Pick<TestResult, 'refLow' | 'refHigh'>;

type ResultValues = Bounds & Pick<TestResult, 'value' | 'unit' | 'flag'>;

function readValue(result: Result): string | undefined {
  const { value, comparator = '' } = result.valueQuantity ?? {};
  if (value !== undefined) return comparator + value;
  return getConceptText(result.valueCodeableConcept) ?? result.valueString ?? result.valueInteger;
}

function hasDifferentUnit(left: Quantity | undefined, right: Quantity | undefined): boolean {
  if (left?.code && right?.code) return left.code !== right.code;
  return Boolean(left?.unit && right?.unit && left.unit.toLowerCase() !== right.unit.toLowerCase());
}

function listUniqueValues(bounds: (Quantity | undefined)[]): number[] {
  return listUnique(bounds.flatMap((bound) => (bound?.value ? [Number(bound.value)] : [])));
}

/** No bounds when the ranges disagree (one per sex, say), since the wrong one would misflag. */
function readBounds({ referenceRange, valueQuantity }: Result): Bounds {
  const ranges = referenceRange
    .filter(({ type }) => !type?.coding.length || hasCode(type, 'normal'))
    .filter(({ low, high }) => !hasDifferentUnit(low ?? high, valueQuantity));
  const lows = listUniqueValues(ranges.map((range) => range.low));
  const highs = listUniqueValues(ranges.map((range) => range.high));
  const [refLow = null] = lows;
  const [refHigh = null] = highs;
  const isReversed = refLow !== null && refHigh !== null && refLow > refHigh;
  if (lows.length > 1 || highs.length > 1 || isReversed) return { refLow: null, refHigh: null };
  return { refLow, refHigh };
}

function readInterpretation(result: Result): Interpretation | null {
  const interpretations = result.interpretation
    .flatMap((concept) => [...concept.coding.map((coding) => coding.code), concept.text])
    .map((code) => parseInterpretation(code ?? ''));
  const precedence = ['H', 'L', 'abnormal', 'N'] as const;
  return precedence.find((candidate) => interpretations.includes(candidate)) ?? null;
}

/** The values of an Observation or of one of its components, or `null` if it has no value. */
export function readResultValues(result: Result): ResultValues | null {
  const value = readValue(result);
  if (value === undefined) return null;
  const bounds = readBounds(result);
  return {
    value,
    unit: result.valueQuantity?.unit ?? result.valueQuantity?.code ?? null,
    ...bounds,
    flag: resolveFlag(readInterpretation(result), { value, ...bounds }),
  };
}
