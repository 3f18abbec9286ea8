import { createInstant, formatLocalDate } from '../../../server/src/domain/dates';
import type { VitalType } from '../../../server/src/domain/records';
import { validateVitalValues } from '../../../server/src/domain/vitals';
import type { HealthSample } from '../../platform/healthStore';
import { getFractionDigits } from '../vitals/vitalTypes';

const HOUR_MS = 3_600_000;

/** A rounded and valid sample that becomes one record. */
export interface Reading {
  externalId: string;
  measuredAt: Date;
  value1: number;
  value2: number | null;
}

/** A reading of these types stands for a period, so its `externalId` is no sample's id. */
export function isAggregatedType(type: VitalType): boolean {
  return type === 'steps' || type === 'heartRate';
}

function roundValue(type: VitalType, value: number): number {
  const scale = 10 ** getFractionDigits(type);
  return Math.round(value * scale) / scale;
}

function createReading(type: VitalType, sample: HealthSample, now: Date): Reading | null {
  const value1 = roundValue(type, sample.value1);
  const value2 = sample.value2 === null ? null : roundValue(type, sample.value2);
  const isPast = sample.measuredAt.getTime() <= now.getTime();
  if (!isPast || validateVitalValues({ type, value1, value2 }).length > 0) return null;
  return { externalId: sample.id, measuredAt: sample.measuredAt, value1, value2 };
}

/** A zero total is what a store answers for a day without data, so it is no reading. */
function selectStepTotals(readings: Reading[], now: Date): Reading[] {
  return readings
    .filter((reading) => reading.value1 > 0)
    .map((reading) => {
      const date = formatLocalDate(reading.measuredAt);
      const dayEnd = createInstant(date, '23:59');
      return { ...reading, externalId: `steps:${date}`, measuredAt: dayEnd < now ? dayEnd : now };
    });
}

/** The hour is named in UTC, so a change of time zone creates no second record. */
function selectLastOfEachHour(readings: Reading[]): Reading[] {
  const lastByHour = new Map<number, Reading>();
  for (const reading of readings) {
    const time = reading.measuredAt.getTime();
    const hour = Math.floor(time / HOUR_MS);
    const last = lastByHour.get(hour);
    if (!last || time > last.measuredAt.getTime()) lastByHour.set(hour, reading);
  }
  return [...lastByHour.values()].map((reading) => ({
    ...reading,
    externalId: `heartRate:${reading.measuredAt.toISOString().slice(0, 13)}Z`,
  }));
}

/** Rounds `samples`, drops the invalid ones, and reduces steps and heart rate to their periods. */
export function selectReadings(type: VitalType, samples: HealthSample[], now: Date): Reading[] {
  const readings = samples
    .map((sample) => createReading(type, sample, now))
    .filter((reading) => reading !== null);
  if (type === 'steps') return selectStepTotals(readings, now);
  return type === 'heartRate' ? selectLastOfEachHour(readings) : readings;
}
