import type { LocalDate } from '../../../../server/src/domain/records';
import type { Transaction } from '../database/transaction';
import { listIndexedDates, type DateIndex } from '../derived/dateIndex';
import type { Page } from '../types';

const MIN_PAGE_SIZE = 50;

/**
 * Reads whole days before `cursor` until the page has `MIN_PAGE_SIZE` items. `readDays` receives
 * ascending dates and returns their items oldest first.
 */
export async function readPage<T>(
  transaction: Transaction,
  index: DateIndex,
  cursor: LocalDate | null,
  readDays: (dates: LocalDate[]) => Promise<T[]>,
): Promise<Page<T>> {
  const indexedDates = await listIndexedDates(transaction, index);
  const unreadDates = indexedDates.filter((date) => cursor === null || date < cursor);
  let items: T[] = [];
  let oldestDate: LocalDate | null = null;
  // A day holds one item or hundreds, so the number of days per read doubles from 1.
  for (let dayCount = 1; unreadDates.length > 0 && items.length < MIN_PAGE_SIZE; dayCount *= 2) {
    const dates = unreadDates.splice(-dayCount);
    items = items.concat((await readDays(dates)).reverse());
    oldestDate = dates[0] ?? null;
  }
  return { items, nextCursor: unreadDates.length > 0 ? oldestDate : null };
}
