import type { AppLifecycle } from '../../src/platform/services';
import { createEmitter } from './state';

export interface LifecycleStandIn extends AppLifecycle {
  enterForeground(): void;
}

export function createLifecycleStandIn(): LifecycleStandIn {
  const foregroundEvents = createEmitter();
  return {
    subscribeToForeground: foregroundEvents.subscribe,
    enterForeground: foregroundEvents.emit,
  };
}
