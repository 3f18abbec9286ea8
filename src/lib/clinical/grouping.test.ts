import { createTestResult } from '../../../test/factories/clinical';
import { listRevisions, listVisitItems } from './grouping';

const getDate = (result) => result.testDate;

it('keeps the records of one institution adjacent within a date', () => {
  const results = ['A', 'B', 'A'].map((institution) => createTestResult({ institution }));
  const items = listVisitItems(results, getDate);
  expect(items.map(({ record, isFirst, isLast }) => [record.institution, isFirst, isLast])).toEqual(
    [
      ['A', true, false],
      ['A', false, true],
      ['B', true, true],
    ],
  );
});

it('treats every record of the newest date as current', () => {
  const dates = ['2026-06-01', '2026-06-01', '2026-03-01'];
  const results = dates.map((testDate) => createTestResult({ testDate }));
  expect(listRevisions(results, (result) => result.item, getDate)).toEqual([
    { current: results.slice(0, 2), earlier: results.slice(2) },
  ]);
});
