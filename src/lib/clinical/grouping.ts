import type { LocalDate } from '../../../server/src/domain/records';
import { groupItems, type Group } from '../collections';

/** Institutions write one name in different widths and spacing, such as `ＨｂＡ１ｃ` and `HbA1c`. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').replace(/\s/g, '');
}

export interface Revisions<T> {
  /** Every record of the newest date; a source may hold several for one day. */
  current: Group<T>;
  earlier: T[];
}

/** Groups `records`, which are newest first, by name, and separates each name's newest date. */
export function listRevisions<T>(
  records: readonly T[],
  getName: (record: T) => string,
  getDate: (record: T) => LocalDate,
): Revisions<T>[] {
  return groupItems(records, (record) => normalizeName(getName(record))).map(
    ([newest, ...others]) => ({
      current: [newest, ...others.filter((record) => getDate(record) === getDate(newest))],
      earlier: others.filter((record) => getDate(record) !== getDate(newest)),
    }),
  );
}

export interface VisitItem<T> {
  record: T;
  date: LocalDate;
  isFirst: boolean;
  isLast: boolean;
}

/** The items of a list in which the records of one date and institution are adjacent. */
export function listVisitItems<T extends { institution: string | null }>(
  records: readonly T[],
  getDate: (record: T) => LocalDate,
): VisitItem<T>[] {
  const visits = groupItems(records, (record) => getDate(record) + (record.institution ?? ''));
  return visits.flatMap((visit) =>
    visit.map((record, index) => ({
      record,
      date: getDate(record),
      isFirst: index === 0,
      isLast: index === visit.length - 1,
    })),
  );
}
