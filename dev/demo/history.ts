import { v5 as createUuidV5 } from 'uuid';

import {
  addDays,
  createInstant,
  formatLocalDate,
  formatTimestamp,
  listDates,
} from '../../server/src/domain/dates';
import { ID_NAMESPACE } from '../../server/src/domain/ids';
import type { LocalDate, LocalTime, Timestamp } from '../../server/src/domain/records';

// The constants of the Lehmer generator MINSTD.
const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

/** The period and the source of randomness from which one profile's records are generated. */
export interface History {
  profileId: string;
  now: Date;
  today: LocalDate;
  /** Oldest first, ending with `today`. */
  dates: LocalDate[];
  /** The next number, from 0 to 1, of a sequence that the seed determines. */
  drawRandom(): number;
  /** The same `name` gives the same id, so seeding twice stores each record once. */
  createId(name: string): string;
}

export function deriveId(name: string): string {
  return createUuidV5(name, ID_NAMESPACE);
}

export function createHistory(randomSeed: number, dayCount: number, now: Date): History {
  const today = formatLocalDate(now);
  let randomState = randomSeed;
  return {
    profileId: deriveId(`demo/${randomSeed}`),
    now,
    today,
    dates: listDates(addDays(today, 1 - dayCount), today),
    drawRandom() {
      randomState = (randomState * MULTIPLIER) % MODULUS;
      return randomState / MODULUS;
    },
    createId: (name) => deriveId(`demo/${randomSeed}/${name}`),
  };
}

export function createTimestamp(date: LocalDate, time: LocalTime, delayMinutes = 0): Timestamp {
  return formatTimestamp(new Date(createInstant(date, time).getTime() + delayMinutes * 60_000));
}

/** A time up to 40 minutes after `time`, as people do not keep to the minute. */
export function drawTimestamp(history: History, date: LocalDate, time: LocalTime): Timestamp {
  return createTimestamp(date, time, Math.floor(history.drawRandom() * 40));
}

export function isPast(history: History, timestamp: Timestamp): boolean {
  return Date.parse(timestamp) <= history.now.getTime();
}
