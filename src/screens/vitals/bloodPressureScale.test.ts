import { createBloodPressureScale } from './bloodPressureScale';

describe('createBloodPressureScale', () => {
  it('has a tick on both reference lines', () => {
    expect(createBloodPressureScale([128, 82]).ticks).toEqual([60, 85, 110, 135, 160]);
  });

  it('contains the limits of a reading, with fewer ticks', () => {
    expect(createBloodPressureScale([260, 30])).toEqual({
      min: 10,
      max: 260,
      ticks: [35, 85, 135, 185, 235],
    });
  });
});
