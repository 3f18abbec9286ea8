import { createDaySummary } from '../../../test/factories/records';
import { createChartBuckets } from './chartBuckets';

describe('createChartBuckets', () => {
  it('tells a day of zero steps from a day without a record', () => {
    const { buckets } = createChartBuckets('steps', [createDaySummary('2026-06-14', 0)], {
      from: '2026-06-14',
      to: '2026-06-15',
    });
    expect(buckets.map(({ mean }) => mean?.value1)).toEqual([0, undefined]);
  });

  it('divides a year into twelve monthly means', () => {
    const days = [
      createDaySummary('2026-05-01', 60),
      createDaySummary('2026-05-31', 61),
      createDaySummary('2026-06-01', 62),
    ];
    const { buckets } = createChartBuckets('weight', days, {
      from: '2025-07-01',
      to: '2026-06-15',
    });
    expect(buckets.map(({ mean }) => mean?.value1)).toEqual([...Array(10), 60.5, 62]);
  });
});
