import { selectReadings } from './readings';

const NOW = new Date('2026-06-15T12:30:00+09:00');

const createSample = (time, value1, value2 = null) => ({
  id: time,
  measuredAt: new Date(`2026-06-${time}:00+09:00`),
  value1,
  value2,
});

test.each([
  ['spo2', 0.57 * 100, 57],
  ['glucose', 99.0857, 99],
  ['bodyTemp', 36.5556, 36.6],
  ['weight', 61.2349, 61.2],
])('rounds %s from %d to %d', (type, value, expected) => {
  const [reading] = selectReadings(type, [createSample('15T07:00', value)], NOW);

  expect(reading.value1).toBe(expected);
});

test('validates after rounding', () => {
  expect(selectReadings('spo2', [createSample('15T07:00', 100.2)], NOW)).toHaveLength(1);
});

test.each([
  ['a value out of range', createSample('15T07:00', 261, 80)],
  ['a systolic value below the diastolic one', createSample('15T07:00', 80, 90)],
  ['a missing member', createSample('15T07:00', 128, NaN)],
  ['a time in the future', createSample('15T12:31', 128, 82)],
])('skips %s and keeps the other samples', (_name, sample) => {
  const readings = selectReadings('bpSys_bpDia', [sample, createSample('15T08:00', 120, 80)], NOW);

  expect(readings).toMatchObject([{ value1: 120 }]);
});

test('keeps the last valid heart rate of each hour, whatever the order', () => {
  const samples = [
    createSample('15T07:50', 72),
    createSample('15T07:10', 70),
    createSample('15T07:59', 0),
    createSample('15T08:00', 75),
  ];

  expect(selectReadings('heartRate', samples, NOW)).toMatchObject([
    { externalId: 'heartRate:2026-06-14T22Z', value1: 72 },
    { externalId: 'heartRate:2026-06-14T23Z', value1: 75 },
  ]);
});

test('dates a step total at the end of its day, but not in the future', () => {
  const samples = [createSample('14T00:00', 5_300), createSample('15T00:00', 4_200)];

  expect(selectReadings('steps', samples, NOW)).toMatchObject([
    { externalId: 'steps:2026-06-14', measuredAt: new Date('2026-06-14T23:59:00+09:00') },
    { externalId: 'steps:2026-06-15', measuredAt: NOW },
  ]);
});

test('skips a step total of zero', () => {
  expect(selectReadings('steps', [createSample('15T00:00', 0)], NOW)).toEqual([]);
});
