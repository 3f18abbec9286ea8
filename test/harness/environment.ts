import path from 'node:path';

import { OUTPUT_DIRECTORY } from '../../dev/runner/paths';
import {
  addDays,
  createInstant,
  formatLocalDate,
  getIsoWeekday,
} from '../../server/src/domain/dates';

export const TIME_ZONE = 'Asia/Tokyo';

// Playwright's main process evaluates this module first, and its workers inherit these variables.
process.env.TZ = TIME_ZONE;
const startedAtMs = Number((process.env.RUN_STARTED_AT_MS ??= String(Date.now())));

export const RUN_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'playwright', String(startedAtMs));
export const BUNDLE_DIRECTORY = path.join(RUN_DIRECTORY, 'bundle');

const startDate = formatLocalDate(new Date(startedAtMs));

/**
 * The phone's date is Friday of last week. The server refuses future timestamps, so a past date
 * lets a test advance the clock by two days, and no test depends on when it runs.
 */
export const TODAY = addDays(startDate, -getIsoWeekday(startDate) - 2);
export const NOW = createInstant(TODAY, '12:30');
