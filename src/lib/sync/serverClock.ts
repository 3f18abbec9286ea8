import type { Clock } from '../../platform/services';

// The Date header is truncated to the second and delayed by the network.
const MEASUREMENT_TOLERANCE_MS = 2_000;
const MEAN_TRUNCATION_MS = 500;

/** The device's clock, corrected to the server's. */
interface ServerClock extends Clock {
  observeDateHeader(value: string): void;
}

export function createServerClock(
  deviceClock: Clock,
  initialOffsetMs: number,
  onOffsetChange: (offsetMs: number) => void,
): ServerClock {
  let offsetMs = initialOffsetMs;
  return {
    getTime: () => new Date(deviceClock.getTime().getTime() + offsetMs),

    observeDateHeader(value) {
      const measuredMs = Date.parse(value) + MEAN_TRUNCATION_MS - deviceClock.getTime().getTime();
      if (Number.isNaN(measuredMs)) return;
      if (Math.abs(measuredMs - offsetMs) <= MEASUREMENT_TOLERANCE_MS) return;
      offsetMs = Math.abs(measuredMs) <= MEASUREMENT_TOLERANCE_MS ? 0 : measuredMs;
      onOffsetChange(offsetMs);
    },
  };
}
