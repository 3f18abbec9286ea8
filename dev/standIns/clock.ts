import type { Clock } from '../../src/platform/services';
import { createState, type State } from './state';

export interface ClockStandIn extends Clock {
  /** `time` is a `Date` or an RFC 3339 timestamp. */
  setTime(time: Date | string): void;
  advanceTime(durationMs: number): void;
}

function createOffsetClock(getBaseMs: () => number, offsetMs: State<number>): ClockStandIn {
  return {
    getTime: () => new Date(getBaseMs() + offsetMs.getValue()),
    setTime: (time) => offsetMs.setValue(new Date(time).getTime() - getBaseMs()),
    advanceTime: (durationMs) => offsetMs.setValue(offsetMs.getValue() + durationMs),
  };
}

/** A clock that shows `time` until it is set or advanced. */
export function createFixedClock(time: Date | string): ClockStandIn {
  return createOffsetClock(() => 0, createState(new Date(time).getTime()));
}

/** A clock that runs `offsetMs` ahead of the system clock. */
export function createRunningClock(offsetMs: State<number>): ClockStandIn {
  return createOffsetClock(() => Date.now(), offsetMs);
}
