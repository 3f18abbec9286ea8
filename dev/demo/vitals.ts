import { formatTimestamp } from '../../server/src/domain/dates';
import type { LocalDate, Timestamp, Vital, VitalType } from '../../server/src/domain/records';
import { drawTimestamp, isPast, type History } from './history';
import type { Person, Trend } from './person';

type Reading = Pick<Vital, 'type' | 'measuredAt' | 'value1' | 'value2'>;

const COMMON_TRENDS = {
  bodyTemp: { start: 36.4, end: 36.4, spread: 0.4 },
  spo2: { start: 97, end: 97, spread: 2 },
  respRate: { start: 16, end: 16, spread: 3 },
  water: { start: 700, end: 850, spread: 300 },
};
const EVENING_BLOOD_PRESSURE_DROP = 6;
const STEP_ENTRY_HOUR = 18;

function createDayReadings(
  person: Person,
  history: History,
  date: LocalDate,
  dayIndex: number,
): Reading[] {
  const { trends } = person;
  const readings: Reading[] = [];
  const addReading = (
    type: VitalType,
    measuredAt: Timestamp,
    value1: number,
    value2?: number,
  ): void => {
    readings.push({ type, measuredAt, value1, value2: value2 ?? null });
  };
  const drawValue = ({ start, end, spread }: Trend, decimalCount = 0): number => {
    const drift = ((end - start) * dayIndex) / history.dates.length;
    const deviation = (history.drawRandom() - history.drawRandom()) * spread;
    return Number((start + drift + deviation).toFixed(decimalCount));
  };
  const addBloodPressure = (measuredAt: Timestamp, drop: number): void => {
    const systolic = drawValue(trends.systolic) - drop;
    addReading('bpSys_bpDia', measuredAt, systolic, drawValue(trends.diastolic) - drop / 2);
    addReading('heartRate', measuredAt, drawValue(trends.pulse));
  };

  const morning = drawTimestamp(history, date, '06:50');
  const evening = drawTimestamp(history, date, '20:40');
  if (date === history.today) {
    // Today has the steps so far, and its blood pressure is left for the user to enter.
    const elapsedShare = Math.min(1, (history.now.getHours() + 2) / STEP_ENTRY_HOUR);
    addReading('steps', formatTimestamp(history.now), Math.round(trends.steps.end * elapsedShare));
  } else {
    addReading('steps', evening, drawValue(trends.steps));
    if (dayIndex % 23 !== 7) addBloodPressure(morning, 0);
    if (history.drawRandom() < 0.7) addBloodPressure(evening, EVENING_BLOOD_PRESSURE_DROP);
  }
  addReading('weight', morning, drawValue(trends.weight, 1));
  addReading('water', evening, Math.round(drawValue(COMMON_TRENDS.water) / 50) * 50);
  if (dayIndex % 2 === 0) addReading('bodyTemp', morning, drawValue(COMMON_TRENDS.bodyTemp, 1));
  if (dayIndex % 3 === 0) addReading('glucose', morning, drawValue(trends.glucose));
  if (dayIndex % 3 === 1) addReading('spo2', morning, drawValue(COMMON_TRENDS.spo2));
  if (dayIndex % 5 === 2) addReading('respRate', morning, drawValue(COMMON_TRENDS.respRate));
  return readings;
}

export function createVitals(person: Person, history: History): Partial<Vital>[] {
  return history.dates.flatMap((date, dayIndex) =>
    createDayReadings(person, history, date, dayIndex)
      .filter(({ measuredAt }) => isPast(history, measuredAt))
      .map((reading, index) => ({
        ...reading,
        id: history.createId(`vital/${date}/${reading.type}/${index}`),
        profileId: history.profileId,
        source: 'manual' as const,
      })),
  );
}
