import { createChartBuckets } from './chartBuckets';
import { calculateStatistics } from './statistics';

const createDay = (date, value1, overrides = {}) => ({
  date,
  value1,
  value2: null,
  count: 1,
  min: value1,
  max: value1,
  ...overrides,
});

describe('calculateStatistics', () => {
  const days = [
    createDay('2026-06-14', 100, { count: 3, min: 80, max: 130 }),
    createDay('2026-06-15', 120),
  ];

  it('weights the days of a reading by their number of readings', () => {
    expect(calculateStatistics('glucose', days)?.mean.value1).toBe(105);
  });

  it('weights the days of a daily total equally', () => {
    expect(calculateStatistics('water', days)?.mean.value1).toBe(110);
  });

  it('takes the extremes of a reading from single readings', () => {
    expect(calculateStatistics('glucose', days)).toMatchObject({ lowest: 80, highest: 130 });
  });

  it('takes the extremes of a daily total from whole days', () => {
    expect(calculateStatistics('water', days)).toMatchObject({ lowest: 100, highest: 120 });
  });

  it('gives null without days', () => {
    expect(calculateStatistics('weight', [])).toBeNull();
  });
});

describe('createChartBuckets', () => {
  it('tells a day of zero steps from a day without a record', () => {
    const { buckets } = createChartBuckets('steps', [createDay('2026-06-14', 0)], {
      from: '2026-06-14',
      to: '2026-06-15',
    });
    expect(buckets.map(({ mean }) => mean?.value1)).toEqual([0, undefined]);
  });

  it('divides a year into twelve monthly means', () => {
    const days = [
      createDay('2026-05-01', 60),
      createDay('2026-05-31', 61),
      createDay('2026-06-01', 62),
    ];
    const { buckets } = createChartBuckets('weight', days, {
      from: '2025-07-01',
      to: '2026-06-15',
    });
    expect(buckets.map(({ mean }) => mean?.value1)).toEqual([...Array(10), 60.5, 62]);
  });
});
