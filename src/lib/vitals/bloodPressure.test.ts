import { createVital } from '../../../test/factories/records';
import { calculateBloodPressureMeans, getMeasurementPeriod } from './bloodPressure';

const createReading = (time, value1, value2) =>
  createVital({ measuredAt: `2026-06-15T${time}:00+09:00`, value1, value2 });

describe('getMeasurementPeriod', () => {
  it.each([
    ['03:59', 'evening'],
    ['04:00', 'morning'],
    ['11:59', 'morning'],
    ['12:00', null],
    ['17:59', null],
    ['18:00', 'evening'],
  ])('classifies %s as %s', (time, expected) => {
    expect(getMeasurementPeriod(`2026-06-15T${time}:00+09:00`)).toBe(expected);
  });

  it('uses the time at the location of the measurement', () => {
    expect(getMeasurementPeriod('2026-06-15T07:00:00-07:00')).toBe('morning');
  });
});

describe('calculateBloodPressureMeans', () => {
  it('averages morning and evening readings apart', () => {
    const readings = [
      createReading('07:00', 130, 80),
      createReading('07:05', 135, 84),
      createReading('21:00', 120, 70),
    ];
    expect(calculateBloodPressureMeans(readings)).toMatchObject({
      morning: { systolic: 133, diastolic: 82, count: 2 },
      evening: { systolic: 120, diastolic: 70, count: 1 },
    });
  });

  it('counts an afternoon reading in the overall mean alone', () => {
    expect(calculateBloodPressureMeans([createReading('14:00', 128, 82)])).toEqual({
      overall: { systolic: 128, diastolic: 82, count: 1 },
      morning: null,
      evening: null,
    });
  });
});
