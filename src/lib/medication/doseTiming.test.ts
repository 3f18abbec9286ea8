import { getDayPeriod, getDoseTiming } from './doseTiming';

it.each([
  ['07:59', 'upcoming'],
  ['08:00', 'due'],
  ['08:29', 'due'],
  ['08:30', 'overdue'],
])('at %s, an 08:00 dose is %s', (time, expected) => {
  const date = '2026-06-15';
  expect(getDoseTiming({ date, time: '08:00' }, { date, time })).toBe(expected);
});

it.each([
  ['00:30', 'bedtime'],
  ['04:00', 'morning'],
  ['11:00', 'noon'],
  ['20:59', 'evening'],
  ['21:00', 'bedtime'],
])('%s is in the period %s', (time, expected) => {
  expect(getDayPeriod(time)).toBe(expected);
});
