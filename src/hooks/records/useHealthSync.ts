import { useSyncExternalStore } from 'react';

import { HealthSync } from '../../lib/health/healthSync';
import type { HealthSyncStatus } from '../../lib/health/status';
import type { Session } from '../../lib/session/session';
import type { Services } from '../../platform/services';
import { useSession } from '../session/useSession';
import { useServices } from '../useServices';

const instances = new WeakMap<Session, HealthSync>();

function getHealthSync(session: Session, { healthStore, clock }: Services): HealthSync {
  const { store, signal } = session;
  const instance = instances.get(session) ?? new HealthSync({ healthStore, clock, store, signal });
  instances.set(session, instance);
  return instance;
}

/** Every component of a session gets the same instance. */
export function useHealthSync(): HealthSync {
  return getHealthSync(useSession(), useServices());
}

export function useHealthSyncStatus(): HealthSyncStatus {
  const healthSync = useHealthSync();
  return useSyncExternalStore(healthSync.subscribe, healthSync.getStatus);
}

/** Whether this phone supplies the steps of the self profile, so that none need be entered. */
export function useIsImportingSteps(): boolean {
  const { link, outcomes } = useHealthSyncStatus();
  // Until the first import since launch has ended, assume that it succeeds.
  return link !== null && (outcomes.steps ?? 'imported') === 'imported';
}
