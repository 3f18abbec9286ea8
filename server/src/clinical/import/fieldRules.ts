import { calculateFlag, type TestFlag, type TestResult } from '../../domain/clinical.ts';

const MAX_TEXT_LENGTH = 5_000;
export const MAX_DAY_COUNT = 999;

// Every control character but tab and line breaks, lone surrogates, and the decoder's U+FFFD.
const UNREADABLE_CHARACTER_PATTERN = /[^\P{Cc}\t\r\n]|[\p{Cs}\ufffd]/u;

/** Why `text` cannot be stored, or `null` if it can. */
export function findTextError(text: string): string | null {
  if (text.length > MAX_TEXT_LENGTH) return `the text is longer than ${MAX_TEXT_LENGTH} characters`;
  if (UNREADABLE_CHARACTER_PATTERN.test(text)) {
    return 'the text contains a control character or undecodable bytes; export it again as UTF-8';
  }
  return null;
}

/** `abnormal` states that a result is not normal, without a direction. */
export type Interpretation = TestFlag | 'abnormal';

const CODES_BY_INTERPRETATION: Record<Interpretation, string[]> = {
  H: ['H', 'HH', 'HU', '>', 'HIGH', '高', '高値', '↑'],
  L: ['L', 'LL', 'LU', '<', 'LOW', '低', '低値', '↓'],
  N: ['N', 'NORMAL', '正常', '基準内'],
  abnormal: ['A', 'AA', 'ABNORMAL', 'POS', 'POSITIVE', 'DET', 'RR', 'WR', '異常', '陽性', '*', '+'],
};

const INTERPRETATION_BY_CODE = new Map(
  (['H', 'L', 'N', 'abnormal'] as const).flatMap((interpretation) =>
    CODES_BY_INTERPRETATION[interpretation].map((code) => [code, interpretation] as const),
  ),
);

/** Parses an HL7 interpretation code or a laboratory's mark, in any case or width. */
export function parseInterpretation(code: string): Interpretation | null {
  return INTERPRETATION_BY_CODE.get(code.normalize('NFKC').toUpperCase()) ?? null;
}

/** The stated flag, or else the calculated one. An abnormal result is never `N`. */
export function resolveFlag(
  interpretation: Interpretation | null,
  result: Pick<TestResult, 'value' | 'refLow' | 'refHigh'>,
): TestFlag | null {
  if (interpretation !== null && interpretation !== 'abnormal') return interpretation;
  const flag = calculateFlag(result);
  return interpretation === 'abnormal' && flag === 'N' ? null : flag;
}
