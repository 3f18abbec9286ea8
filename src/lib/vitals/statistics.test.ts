import { createDaySummary } from '../../../test/factories/records';
import { calculateStatistics } from './statistics';

describe('calculateStatistics', () => {
  const days = [
    createDaySummary('2026-06-14', 100, { count: 3, min: 80, max: 130 }),
    createDaySummary('2026-06-15', 120),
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
