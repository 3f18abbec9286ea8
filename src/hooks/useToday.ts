import { useCallback, useSyncExternalStore } from 'react';

import { formatTimestamp, getLocalDate, getLocalTime } from '../../server/src/domain/dates';
import type { LocalDate, LocalTime, Timestamp } from '../../server/src/domain/records';
import { useServices } from './useServices';

const CLOCK_POLL_INTERVAL_MS = 10_000;

/** Re-renders when `select` gives another value, also after the app was in the background. */
function useClockValue(select: (now: Timestamp) => string): string {
  const { clock, lifecycle } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, CLOCK_POLL_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribeToForeground(onChange);
      return (): void => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => select(formatTimestamp(clock.getTime())));
}

export function useToday(): LocalDate {
  return useClockValue(getLocalDate);
}

export function useCurrentTime(): LocalTime {
  return useClockValue(getLocalTime);
}
