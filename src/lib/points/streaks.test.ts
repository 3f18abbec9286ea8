import { calculateStreaks } from './streaks';

const TODAY = '2026-03-02';

describe('calculateStreaks', () => {
  it('is zero without points', () => {
    expect(calculateStreaks([], TODAY)).toEqual({ current: 0, best: 0 });
  });

  it('continues across the end of a month', () => {
    expect(calculateStreaks(['2026-02-28', '2026-03-01', TODAY], TODAY).current).toBe(3);
  });

  it('stays current while today has no points yet', () => {
    expect(calculateStreaks(['2026-02-28', '2026-03-01'], TODAY).current).toBe(2);
  });

  it('ends after a whole day without points', () => {
    expect(calculateStreaks(['2026-02-27', '2026-02-28'], TODAY).current).toBe(0);
  });

  it('keeps the best streak after a gap', () => {
    expect(calculateStreaks(['2026-02-01', '2026-02-02', TODAY], TODAY)).toEqual({
      current: 1,
      best: 2,
    });
  });
});
