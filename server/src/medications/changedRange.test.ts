import { expect, test } from 'vitest';
import { MAX_DATE } from '../domain/dates.ts';
import { getChangedRange } from './changedRange.ts';

const before = {
  times: ['08:00'],
  weekdays: null,
  startDate: '2015-01-01',
  endDate: null,
  pastSchedules: [],
};

function getRangeOfEdit(fields) {
  return getChangedRange({ before, after: { ...before, ...fields } });
}

test('a new name changes no date', () => {
  expect(getRangeOfEdit({ name: 'Norvasc' })).toBeNull();
});

test('new times change the dates after the past schedule', () => {
  const pastSchedules = [{ until: '2025-03-09', times: ['08:00'], weekdays: null }];

  expect(getRangeOfEdit({ times: ['09:00'], pastSchedules })).toEqual({
    from: '2025-03-10',
    to: MAX_DATE,
  });
});

test('a later start changes the dates between the two starts', () => {
  expect(getRangeOfEdit({ startDate: '2015-01-05' })).toEqual({
    from: '2015-01-01',
    to: '2015-01-04',
  });
});

test('a deletion changes every active date', () => {
  expect(getChangedRange({ before, after: null })).toEqual({ from: '2015-01-01', to: MAX_DATE });
});
