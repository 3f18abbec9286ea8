export function HealthSyncTriggers(): null {
  return null;
}
