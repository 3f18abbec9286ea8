import { onTestFinished, vi } from 'vitest';

/** Moves `Date` forward and stops it there until the test ends. Timers keep running. */
export function advanceClock({ days = 0, minutes = 0, seconds = 0 }): void {
  vi.setSystemTime(Date.now() + ((days * 24 * 60 + minutes) * 60 + seconds) * 1000);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

export function getTimestampFromNow(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}
