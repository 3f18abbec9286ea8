import { addDays, createInstant, listDates } from '../../server/src/domain/dates';
import type { LocalDate, LocalTime, VitalType } from '../../server/src/domain/records';
import type { HealthSample } from '../../src/platform/healthStore';

const HISTORY_DAY_COUNT = 30;

interface Pattern {
  times: LocalTime[];
  mean: number;
  amplitude: number;
}

const PATTERNS: Record<VitalType, Pattern> = {
  steps: { times: ['00:00'], mean: 6_300, amplitude: 3_000 },
  glucose: { times: ['06:50'], mean: 104, amplitude: 12 },
  respRate: { times: ['04:00'], mean: 15, amplitude: 2 },
  bpSys_bpDia: { times: ['07:10', '20:30'], mean: 129, amplitude: 9 },
  spo2: { times: ['04:00'], mean: 97, amplitude: 1.4 },
  heartRate: { times: ['07:10', '12:20', '20:30'], mean: 70, amplitude: 8 },
  water: { times: ['08:00', '12:30', '18:30'], mean: 400, amplitude: 100 },
  bodyTemp: { times: ['06:45'], mean: 36.4, amplitude: 0.3 },
  weight: { times: ['06:40'], mean: 61.5, amplitude: 0.6 },
};

/** From -1 to 1. It depends on `instant` alone, so a sample has the same value in every read. */
function calculateVariation(instant: Date): number {
  const hours = instant.getTime() / 3_600_000;
  return 0.6 * Math.sin(hours / 29) + 0.4 * Math.sin(hours * 1.7);
}

function createSample(type: VitalType, date: LocalDate, time: LocalTime): HealthSample {
  const measuredAt = createInstant(date, time);
  const value1 = PATTERNS[type].mean + PATTERNS[type].amplitude * calculateVariation(measuredAt);
  return {
    id: type === 'steps' ? date : `${type}-${date}-${time}`,
    measuredAt,
    value1,
    value2: type === 'bpSys_bpDia' ? value1 * 0.63 : null,
  };
}

/** The samples of the 30 days that end with `today`, except today's step total. */
export function createHistorySamples(type: VitalType, today: LocalDate): HealthSample[] {
  const lastDate = type === 'steps' ? addDays(today, -1) : today;
  return listDates(addDays(today, 1 - HISTORY_DAY_COUNT), lastDate).flatMap((date) =>
    PATTERNS[type].times.map((time) => createSample(type, date, time)),
  );
}
