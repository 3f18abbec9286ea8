import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

/**
 * The seconds since mounting or the last reset. It reads the clock instead of counting ticks, as
 * timers stop while the user is in the mail app.
 */
export function useElapsedSeconds(): { elapsedSeconds: number; resetElapsed(): void } {
  const { clock } = useServices();
  const [startTime, setStartTime] = useState(() => clock.getTime().getTime());
  const [currentTime, setCurrentTime] = useState(startTime);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(clock.getTime().getTime()), 1000);
    return (): void => clearInterval(timer);
  }, [clock]);

  return {
    elapsedSeconds: Math.max(Math.floor((currentTime - startTime) / 1000), 0),
    resetElapsed: () => setStartTime(clock.getTime().getTime()),
  };
}
