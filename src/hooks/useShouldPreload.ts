import { startTransition, useEffect, useState } from 'react';

/** Long enough for Home to fill, which the preloading must not delay. */
const PRELOAD_DELAY_MS = 1_000;

/** Becomes true in a transition, so that a tap can interrupt the render of hidden content. */
export function useShouldPreload(): boolean {
  const [shouldPreload, setShouldPreload] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setShouldPreload(true)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return shouldPreload;
}
