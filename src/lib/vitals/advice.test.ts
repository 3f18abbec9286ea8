import { getVitalAdvice } from './advice';

it.each([
  ['spo2', 89, 'lowOxygen'],
  ['spo2', 90, null],
  ['bodyTemp', 37.4, null],
  ['bodyTemp', 37.5, 'fever'],
  ['weight', 60, null],
] as const)('gives %s %d the advice %s', (type, value1, expected) => {
  expect(getVitalAdvice({ type, value1, value2: null })).toBe(expected);
});
