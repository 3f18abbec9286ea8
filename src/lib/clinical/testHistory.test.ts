import { createTestResult } from '../../../test/factories/clinical';
import { listChartedResults, listItemResults } from './testHistory';

function listNumbers(...results) {
  return listChartedResults(results.map(createTestResult)).map(({ number }) => number);
}

it('matches an item that another institution writes in full width', () => {
  const tests = ['HbA1c', 'ＨｂＡ１ｃ', 'AST'].map((item) => createTestResult({ item }));
  expect(listItemResults(tests, 'HbA1c')).toEqual(tests.slice(0, 2));
});

it('charts values oldest first', () => {
  expect(listNumbers({ value: '6.8' }, { value: '７．０' })).toEqual([7, 6.8]);
});

it('does not chart a bound or a qualitative value', () => {
  expect(listNumbers({ value: '<0.1' }, { value: '陰性' }, { value: '0.4' })).toEqual([0.4]);
});

it('does not chart a value in another unit', () => {
  const results = [
    { value: '100', unit: 'mg/dL' },
    { value: '5.5', unit: 'mmol/L' },
    { value: '98', unit: 'mg/dl' },
  ];
  expect(listNumbers(...results)).toEqual([98, 100]);
});
