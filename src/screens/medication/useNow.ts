import { useCurrentTime, useToday } from '../../hooks/useToday';
import type { LocalDateTime } from '../../lib/medication/doseTiming';

export function useNow(): LocalDateTime {
  return { date: useToday(), time: useCurrentTime() };
}
