import { parseTestValue } from '../../domain/clinical.ts';
import { isLocalDate } from '../../domain/dates.ts';
import { normalizeLinkCode } from '../../domain/linkCodes.ts';
import type { LocalDate } from '../../domain/records.ts';
import { MAX_DAY_COUNT, parseInterpretation, type Interpretation } from '../import/fieldRules.ts';

/** The cause of an unreadable cell. The row reader adds the row, the column and the text. */
export class CellError extends Error {}

const ERA_OFFSETS: Partial<Record<string, number>> = {
  令和: 2018,
  R: 2018,
  平成: 1988,
  H: 1988,
  昭和: 1925,
  S: 1925,
};

const WEEKDAY_AND_TIME_PATTERN = /\s*(\([月火水木金土日]\))?([\sT]+\d{1,2}[:時]\d{1,2}.*)?$/;
const COMPACT_DATE_PATTERN = /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/;
const SEPARATED_DATE_PATTERN =
  /^(?:(?<year>\d{4})|(?<era>令和|平成|昭和|[RHS])\.?(?<eraYear>0?[1-9]|[1-9]\d|元))[-/.年](?<month>\d{1,2})[-/.月](?<day>\d{1,2})日?$/;
const AMBIGUOUS_DATE_PATTERN = /^\d{1,2}[-/.]\d{1,2}[-/.]\d{1,4}$/;
const DASHES_PATTERN = /[\u2010-\u2015\u2212\u30fc]/g;

/** The half-width, upper-case form of `text`, with every dash as a hyphen. */
function normalizeCell(text: string): string {
  return text.normalize('NFKC').toUpperCase().replace(DASHES_PATTERN, '-');
}

/** Marks a cell as not applicable. This does not hold for `value`, where a dash means negative. */
function isPlaceholder(text: string): boolean {
  return /^(-+|N\/A|なし)$/.test(normalizeCell(text));
}

export function parseDate(text: string): LocalDate {
  const dateText = normalizeCell(text).replace(WEEKDAY_AND_TIME_PATTERN, '').replace(/\s/g, '');
  const match = COMPACT_DATE_PATTERN.exec(dateText) ?? SEPARATED_DATE_PATTERN.exec(dateText);
  if (!match?.groups) {
    const cause = AMBIGUOUS_DATE_PATTERN.test(dateText) ? 'is ambiguous' : 'is not a date';
    throw new CellError(`${cause}; write the year first, as in 2026-12-18 or 令和8年12月18日`);
  }
  const { year, era = '', eraYear, month = '', day = '' } = match.groups;
  const fullYear = year ?? (ERA_OFFSETS[era] ?? 0) + (eraYear === '元' ? 1 : Number(eraYear));
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isLocalDate(date)) throw new CellError('is not a calendar date from 1900 on');
  return date;
}

export function parseResultValue(text: string): string {
  if (/^(\d{1,2}月\d{1,2}日|\d{1,2}-[A-Z][a-z]{2})$/.test(text)) {
    throw new CellError('is a date; Excel converts a range such as 1-4 unless the column is text');
  }
  return text;
}

export function parseUnit(text: string): string {
  if (/^\d+$/.test(text) && text !== '1') {
    throw new CellError('is a number; quote a value that contains the delimiter, as in "1,200"');
  }
  return text;
}

function parseBound(text: string, inclusiveComparator: '>=' | '<='): number | null {
  if (isPlaceholder(text)) return null;
  const value = parseTestValue(text);
  const isBound = value?.comparator === null || value?.comparator === inclusiveComparator;
  if (!isBound || !Number.isFinite(value.number)) {
    throw new CellError('is not a number such as 4.9; leave the cell empty if there is no bound');
  }
  return value.number;
}

export function parseLowerBound(text: string): number | null {
  return parseBound(text, '>=');
}

export function parseUpperBound(text: string): number | null {
  return parseBound(text, '<=');
}

export function parseFlag(text: string): Interpretation | null {
  if (isPlaceholder(text)) return null;
  const interpretation = parseInterpretation(text);
  if (interpretation === null) throw new CellError('is not H, L, N or empty');
  return interpretation;
}

/** Clinic systems write 0 for a prescription without a duration. */
export function parseDayCount(text: string): number | null {
  if (isPlaceholder(text)) return null;
  const value = parseTestValue(normalizeCell(text).replace(/(日[分間]?|DAYS?)$/, ''));
  const dayCount = value?.comparator === null ? value.number : NaN;
  if (!Number.isInteger(dayCount) || dayCount < 0 || dayCount > MAX_DAY_COUNT) {
    throw new CellError(`is not a whole number of days up to ${MAX_DAY_COUNT}`);
  }
  return dayCount || null;
}

export function parseLinkCode(text: string): string {
  const code = normalizeLinkCode(text);
  if (code === null) throw new CellError('is not a link code of the form XXXX-XXXX-XXXX');
  return code;
}
